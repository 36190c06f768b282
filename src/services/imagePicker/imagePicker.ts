export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** Encoded again from the pixels, so it holds no location or other metadata of the original. */
  jpegBytes: Uint8Array;
  /** When the original was taken, if its metadata says so. */
  capturedAt: Date | null;
}

export type PickImageResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  /** The camera permission is refused. The system's photo picker needs no permission. */
  | { status: 'denied'; canAskAgain: boolean }
  /** No installed app can take or pick a photo. */
  | { status: 'unavailable' };

/** Both methods reject when the image cannot be decoded. */
export interface ImagePicker {
  pickImage(source: ImageSource): Promise<PickImageResult>;
  /** Returns, once, the result of a picker during which Android destroyed the app's activity. */
  recoverPendingImage(): Promise<PickedImage | null>;
}
