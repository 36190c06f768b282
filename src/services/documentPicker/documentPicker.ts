import type { FileLocation } from '../files/files';

export interface PickedDocument {
  name: string;
  /** A temporary copy, which the next pick replaces. */
  location: FileLocation;
}

export type PickDocumentResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'cancelled' }
  | { status: 'unreadable'; cause: unknown };

export interface DocumentPicker {
  pickDocument(): Promise<PickDocumentResult>;
}
