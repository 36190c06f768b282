import { useTranslation } from 'react-i18next';

import { updateProfile, type ProfileChanges } from '@/db/repositories/profileRepository';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useProfile } from '@/features/profile/useProfile';

/** Returns a function that stores `changes` with a toast whose Undo restores those fields. */
export function useSaveProfile(): (changes: ProfileChanges) => Promise<boolean> {
  const { t } = useTranslation();
  const profile = useProfile();
  const runUndoableWrite = useUndoableWrite();
  return (changes) => {
    const previousValues = Object.fromEntries(
      Object.entries(profile).filter(([name]) => name in changes),
    );
    return runUndoableWrite({
      write: (database, today) => updateProfile(database, changes, today),
      undo: (database, today) => updateProfile(database, previousValues, today),
      message: t('common.changesSaved'),
    });
  };
}
