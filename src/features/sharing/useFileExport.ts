import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useToast } from '@/features/overlays/useToast';
import { getTemporaryLocation } from '@/services/files/fileLocations';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';
import type { SharedMimeType } from '@/services/sharing/sharing';

export interface FileExport {
  /** Does nothing while an earlier call is running. */
  runExport(task: () => Promise<void>): void;
  isRunning: boolean;
}

/** Offers `bytes` in the share sheet as a file named `fileName`. */
export async function shareBytes(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  fileName: string,
  mimeType: SharedMimeType,
  bytes: Uint8Array,
): Promise<void> {
  const location = getTemporaryLocation(fileName);
  await files.writeBytes(location, bytes);
  await sharing.shareFile(location, mimeType);
}

/** Runs one export at a time, and shows `failureMessage` when it rejects. */
export function useFileExport(failureMessage: string): FileExport {
  const showToast = useToast();
  // `isPending` changes only on the next render, which a double tap can precede.
  const isStarted = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onError(error) {
      logError(error);
      showToast({ message: failureMessage, isError: true });
    },
    onSettled() {
      isStarted.current = false;
    },
  });
  return {
    isRunning: isPending,
    runExport(task) {
      if (isStarted.current) return;
      isStarted.current = true;
      mutate(task);
    },
  };
}
