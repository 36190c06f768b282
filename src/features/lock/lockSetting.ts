import type { LocalDate } from '@/core/localDate';
import { getProfile, updateProfile } from '@/db/repositories/profileRepository';
import type { Services } from '@/services/services';

type LockStorage = Pick<Services, 'database' | 'secureStorage'>;

const LOCK_FLAG_KEY = 'lockEnabled';

/**
 * Makes `Profile.lockEnabled` and the flag in secure storage agree. The lock is on if either is
 * set, so replacing the database does not turn it off. Without a profile the flag is stale: iOS
 * keeps secure storage after an uninstall.
 */
export async function reconcileLockFlag(
  { database, secureStorage }: LockStorage,
  today: LocalDate,
): Promise<void> {
  const profile = await getProfile(database);
  if (!profile) return secureStorage.removeItem(LOCK_FLAG_KEY);
  if (profile.lockEnabled) return secureStorage.setItem(LOCK_FLAG_KEY, 'true');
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
