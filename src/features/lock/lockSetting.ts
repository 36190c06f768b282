import type { TFunction } from 'i18next';

import type { AuthenticationResult } from '@/services/authentication/authentication';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';

const LOCK_FLAG_KEY = 'lockEnabled';

/**
 * Copies `Profile.lockEnabled` to secure storage, for screens that run without the database. iOS
 * keeps secure storage after an uninstall, so the profile decides and the copy follows it.
 */
export function storeLockFlag(
  { secureStorage }: Pick<Services, 'secureStorage'>,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled
    ? secureStorage.setItem(LOCK_FLAG_KEY, 'true')
    : secureStorage.removeItem(LOCK_FLAG_KEY);
}

/** Never rejects: an error in the system prompt counts as a failed attempt. */
export async function requestAuthentication(
  { authentication }: Pick<Services, 'authentication'>,
  t: TFunction,
  messageKey: 'lock.unlockPrompt' | 'lock.enablePrompt',
): Promise<AuthenticationResult> {
  try {
    return await authentication.authenticate({
      message: t(messageKey),
      cancelLabel: t('common.cancel'),
    });
  } catch (error) {
    logError(error);
    return 'failed';
  }
}

/** A phone without a passcode cannot authenticate anyone, and must not lock its owner out. */
export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'authenticated' || result === 'no_passcode';
}

/** Guards an action that exposes the log outside `LockGate`, such as an export after a crash. */
export async function authorizeLogAccess(
  services: Pick<Services, 'authentication' | 'secureStorage'>,
  t: TFunction,
): Promise<boolean> {
  if ((await services.secureStorage.getItem(LOCK_FLAG_KEY)) === null) return true;
  return isAccessGranted(await requestAuthentication(services, t, 'lock.unlockPrompt'));
}
