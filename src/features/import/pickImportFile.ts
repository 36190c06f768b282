import { analyzeImport, type ImportAnalysis } from '@/core/import/analyzeImport';
import { MAX_IMPORT_BYTE_COUNT, type ImportRefusal } from '@/core/import/importFile';
import { parseImportFile } from '@/core/import/parseImportFile';
import { listMedications } from '@/db/repositories/medicationRepository';
import type { FileLocation, Files } from '@/services/files/files';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';

export interface AnalyzedFile {
  status: 'analyzed';
  /** Distinguishes two picks of the same file. */
  id: string;
  name: string;
  analysis: ImportAnalysis;
}

export type ImportFailure = ImportRefusal | { status: 'unreadable' };

/** Returns null for a file over the limit, without reading it. Deletes the picked copy. */
async function consumeFile(files: Files, location: FileLocation): Promise<Uint8Array | null> {
  const isTooLarge = ((await files.getSize(location)) ?? 0) > MAX_IMPORT_BYTE_COUNT;
  const bytes = isTooLarge ? null : await files.readBytes(location);
  await files.deleteFile(location);
  return bytes;
}

/** Resolves to null when the user cancels. */
export async function pickImportFile({
  database,
  documentPicker,
  files,
  createId,
}: Services): Promise<AnalyzedFile | ImportFailure | null> {
  const result = await documentPicker.pickDocument();
  if (result.status === 'cancelled') return null;
  if (result.status === 'unreadable') {
    logError(result.cause);
    return { status: 'unreadable' };
  }
  const bytes = await consumeFile(files, result.document.location);
  if (!bytes) return { status: 'too_large' };
  const file = parseImportFile(bytes);
  if (file.status !== 'parsed') return file;
  const analysis = analyzeImport(file.entries, await listMedications(database));
  return { status: 'analyzed', id: createId(), name: result.document.name, analysis };
}
