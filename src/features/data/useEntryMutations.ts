import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { useConfirmation } from '@/features/overlays/useConfirmation';

import { useUndoableWrite } from './useUndoableWrite';

interface EntryMutationOptions<Entry> {
  save(database: Database, entry: Entry, today: LocalDate): Promise<unknown>;
  remove(database: Database, id: string, today: LocalDate): Promise<unknown>;
  getSavedMessage(entry: Entry): string;
  deletedMessage: string;
  /** The question of the confirmation dialog. */
  deleteTitle: string;
}

/** Both functions resolve to true once the change is stored. */
export interface EntryMutations<Entry> {
  /** Pass `previousEntry` for an edit, so that Undo restores it. */
  saveEntry(entry: Entry, previousEntry?: Entry): Promise<boolean>;
  /** Asks for confirmation first. */
  deleteEntry(entry: Entry): Promise<boolean>;
}

/** Add, edit and delete for one kind of log entry, each with Undo. */
export function useEntryMutations<Entry extends { id: string }>({
  save,
  remove,
  getSavedMessage,
  deletedMessage,
  deleteTitle,
}: EntryMutationOptions<Entry>): EntryMutations<Entry> {
  const { t } = useTranslation();
  const runUndoableWrite = useUndoableWrite();
  const requestConfirmation = useConfirmation();
  return {
    saveEntry: (entry, previousEntry) =>
      runUndoableWrite({
        write: (database, today) => save(database, entry, today),
        undo: (database, today) =>
          previousEntry ? save(database, previousEntry, today) : remove(database, entry.id, today),
        message: previousEntry ? t('common.changesSaved') : getSavedMessage(entry),
      }),
    async deleteEntry(entry) {
      const isConfirmed = await requestConfirmation({
        title: deleteTitle,
        message: t('common.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runUndoableWrite({
        write: (database, today) => remove(database, entry.id, today),
        undo: (database, today) => save(database, entry, today),
        message: deletedMessage,
      });
    },
  };
}
