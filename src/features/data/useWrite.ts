import { useTranslation } from 'react-i18next';

import { toLocalDate, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { useToast, type ToastOptions } from '@/features/overlays/useToast';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

export type WriteOperation = (database: Database, today: LocalDate) => Promise<unknown>;

type RunWrite = (
  operation: WriteOperation,
  failureAction?: ToastOptions['action'],
) => Promise<boolean>;

/** Returns a function that runs a write and resolves to its success. A failure shows a toast. */
export function useWrite(): RunWrite {
  const { database, clock } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  return async (operation, failureAction) => {
    try {
      await operation(database, toLocalDate(clock.getNow()));
      return true;
    } catch (error) {
      logError(error);
      showToast({ message: t('common.saveFailed'), isError: true, action: failureAction });
      return false;
    }
  };
}
