import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/features/overlays/useToast';
import { useServices } from '@/services/useServices';

import { useWrite, type WriteOperation } from './useWrite';

export const DOUBLE_TAP_INTERVAL_MS = 400;

export interface UndoableWrite {
  write: WriteOperation;
  undo: WriteOperation;
  /** The toast that confirms the write. */
  message: string;
}

/**
 * Returns a function that runs a write, then confirms it with a haptic and a toast that offers Undo.
 * It resolves to false after a failure, and for a double tap: a call with the same `message` within
 * `DOUBLE_TAP_INTERVAL_MS`.
 */
export function useUndoableWrite(): (change: UndoableWrite) => Promise<boolean> {
  const { haptics } = useServices();
  const { t } = useTranslation();
  const runWrite = useWrite();
  const showToast = useToast();
  const lastCall = useRef<{ message: string; timeMs: number } | null>(null);

  /** A failure offers a retry, because `undo` can hold the only copy of a deleted entry. */
  function runUndo(undo: WriteOperation): void {
    void runWrite(undo, { label: t('common.retry'), onPress: () => runUndo(undo) });
  }

  return async ({ write, undo, message }) => {
    const timeMs = performance.now();
    if (
      lastCall.current?.message === message &&
      timeMs - lastCall.current.timeMs < DOUBLE_TAP_INTERVAL_MS
    )
      return false;
    lastCall.current = { message, timeMs };
    if (!(await runWrite(write))) {
      lastCall.current = null;
      return false;
    }
    haptics.signalSave();
    showToast({ message, action: { label: t('common.undo'), onPress: () => runUndo(undo) } });
    return true;
  };
}
