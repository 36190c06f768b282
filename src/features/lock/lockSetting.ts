import type { LocalDate } from '@/core/localDate';
import { updateProfile } from '@/db/repositories/profileRepository';
import type { Services } from '@/services/services';

type LockStorage = Pick<Services, 'database' | 'secureStorage'>;

const LOCK_FLAG_KEY = 'lockEnabled';

/**
 * Makes `Profile.lockEnabled` and the flag in secure storage agree. The lock is on if either is
 * set, so replacing the database does not turn it off. `profileLockEnabled` is null without a
 * profile; the flag is then stale, because iOS keeps secure storage after an uninstall.
 */
export async function reconcileLockFlag(
  { database, secureStorage }: LockStorage,
  profileLockEnabled: boolean | null,
  today: LocalDate,
): Promise<void> {
  if (profileLockEnabled === null) return secureStorage.removeItem(LOCK_FLAG_KEY);
  if (profileLockEnabled) return secureStorage.setItem(LOCK_FLAG_KEY, 'true');
  const isFlagSet = (await secureStorage.getItem(LOCK_FLAG_KEY)) !== null;
  if (isFlagSet) await updateProfile(database, { lockEnabled: true }, today);
}

/** Clears the flag first, or `reconcileLockFlag` would turn the lock on again. */
export async function disableLock(
  { database, secureStorage }: LockStorage,
  today: LocalDate,
): Promise<void> {
  await secureStorage.removeItem(LOCK_FLAG_KEY);
  await updateProfile(database, { lockEnabled: false }, today);
}
