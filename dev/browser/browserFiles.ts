import type { ChosenFile } from '../fakes/createFakeDocumentPicker';
import type { SharedFile } from '../fakes/createFakeSharing';

const objectUrls = new WeakMap<Uint8Array, string>();

/** Returns the same URL for the same bytes, so that an image does not reload on each render. */
export function createObjectUrl(bytes: Uint8Array, mimeType?: string): string {
  const url =
    objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  objectUrls.set(bytes, url);
  return url;
}

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = createObjectUrl(bytes, mimeType);
  link.download = name;
  link.click();
}

/** Opens the browser's file dialog. Resolves to null when it is cancelled. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  const file = await new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
