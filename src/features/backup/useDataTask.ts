import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useToast } from '@/features/overlays/useToast';
import { logError } from '@/services/logError';

import type { ProgressListener } from './progressTracker';

interface DataTaskOptions<Input> {
  run(input: Input, onProgress: ProgressListener): Promise<unknown>;
  onError(error: Error): void;
  /** Withdraws the Undo on offer, which would write an entry of the old log into the new one. */
  replacesLog?: boolean;
}

export interface DataTask<Input> {
  /** Does nothing while the task is running. */
  start(input: Input): void;
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
}

/**
 * Runs an export, a restore or a deletion. These tasks share files, so one waits for another, and a
 * task continues after its screen closes.
 */
export function useDataTask<Input = void>({
  run,
  onError,
  replacesLog,
}: DataTaskOptions<Input>): DataTask<Input> {
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  // `isPending` changes only on the next render, which a double tap precedes.
  const isStarted = useRef(false);
  const { mutate, isPending } = useMutation({
    scope: { id: 'dataTask' },
    gcTime: 0,
    mutationFn: (input: Input) => run(input, setProgress),
    onError(error) {
      logError(error);
      onError(error);
    },
    onSettled() {
      isStarted.current = false;
    },
  });
  return {
    progress,
    isRunning: isPending,
    start(input) {
      if (isStarted.current) return;
      isStarted.current = true;
      if (replacesLog) showToast(null);
      setProgress(0);
      mutate(input);
    },
  };
}
