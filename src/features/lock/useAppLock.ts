import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/core/localDate';
import { isContentCovered, shouldPrompt } from '@/core/lock/lockState';
import { useOptionalProfile } from '@/features/profile/useProfile';
import type { AuthenticationResult } from '@/services/authentication/authentication';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { createLockStore } from './createLockStore';
import { disableLock, reconcileLockFlag } from './lockSetting';

/**
 * What covers the app.
 * - `obscured`: the app lost focus, and uncovers by itself.
 * - `locked`, `failed`: authentication is required; `failed` follows an unsuccessful attempt.
 * - `turned_off`: the lock was disabled because the phone has no passcode.
 */
export type LockCover = 'obscured' | 'locked' | 'failed' | 'turned_off';

type Authenticate = (message: string) => Promise<AuthenticationResult>;

interface AppLock {
  cover: LockCover | null;
  authenticate: Authenticate;
  unlock(): void;
  dismissMessage(): void;
}

export const AuthenticateContext = createContext<Authenticate | null>(null);

/** Returns a function that shows the system prompt without the prompt itself locking the app. */
export function useAuthenticate(): Authenticate {
  const authenticate = use(AuthenticateContext);
  if (!authenticate) throw new Error('useAuthenticate requires a LockGate ancestor');
  return authenticate;
}

/** Owns the lock's state, and prompts on launch and on each return from the background. */
export function useAppLock(): AppLock {
  const services = useServices();
  const { appState, authentication, clock, screenPrivacy } = services;
  const { t } = useTranslation();
  const profileLockEnabled = useOptionalProfile()?.lockEnabled ?? null;
  const isEnabled = profileLockEnabled === true;
  const [store] = useState(() => createLockStore(appState));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [unlockResult, setUnlockResult] = useState<AuthenticationResult | null>(null);

  async function authenticate(message: string): Promise<AuthenticationResult> {
    store.dispatch({ type: 'authenticationStarted' });
    const result = await authentication
      .authenticate({ message, cancelLabel: t('common.cancel') })
      .catch((error: unknown): AuthenticationResult => {
        logError(error);
        return 'failed';
      });
    // A phone without a passcode cannot authenticate anyone, and must not lock its owner out.
    const isAuthenticated = result === 'authenticated' || result === 'no_passcode';
    store.dispatch({ type: 'authenticationEnded', isAuthenticated });
    return result;
  }

  async function handleUnlockResult(result: AuthenticationResult): Promise<void> {
    setUnlockResult(result);
    if (result === 'no_passcode') await disableLock(services, toLocalDate(clock.getNow()));
  }

  function unlock(): void {
    if (store.getState().isAuthenticating) return;
    authenticate(t('lock.unlockPrompt')).then(handleUnlockResult).catch(logError);
  }

  function getCover(): LockCover | null {
    if (unlockResult === 'no_passcode') return 'turned_off';
    if (!isEnabled || !isContentCovered(state)) return null;
    if (!state.isLocked) return 'obscured';
    return unlockResult === 'failed' && !state.isAuthenticating ? 'failed' : 'locked';
  }

  useEffect(() => {
    screenPrivacy.setEnabled(isEnabled).catch(logError);
  }, [screenPrivacy, isEnabled]);

  useEffect(() => {
    reconcileLockFlag(services, profileLockEnabled, toLocalDate(clock.getNow())).catch(logError);
  }, [services, clock, profileLockEnabled]);

  const isPromptDue = isEnabled && shouldPrompt(state);
  const promptToUnlock = useEffectEvent(unlock);
  useEffect(() => {
    if (isPromptDue) promptToUnlock();
  }, [isPromptDue]);

  return { cover: getCover(), authenticate, unlock, dismissMessage: () => setUnlockResult(null) };
}
