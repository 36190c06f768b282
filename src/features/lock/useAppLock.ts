import { createContext, use, useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/core/localDate';
import {
  createLockState,
  isContentCovered,
  reduceLockState,
  shouldPrompt,
} from '@/core/lock/lockState';
import { updateProfile } from '@/db/repositories/profileRepository';
import { useOptionalProfile } from '@/features/profile/useProfile';
import type { AuthenticationResult } from '@/services/authentication/authentication';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { isAccessGranted, requestAuthentication, storeLockFlag } from './lockSetting';

/**
 * What covers the app.
 * - `obscured`: the app lost focus, and uncovers by itself.
 * - `locked`, `failed`: authentication is required; `failed` follows an unsuccessful attempt.
 * - `turned_off`: the lock was disabled because the phone has no passcode.
 */
export type LockCover = 'obscured' | 'locked' | 'failed' | 'turned_off';

type PromptKey = Parameters<typeof requestAuthentication>[2];
type Authenticate = (messageKey: PromptKey) => Promise<AuthenticationResult>;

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
  const { appState, clock, database, screenPrivacy } = services;
  const { t } = useTranslation();
  const isEnabled = useOptionalProfile()?.lockEnabled ?? false;
  const [state, dispatch] = useReducer(reduceLockState, appState.getStatus(), createLockState);
  const [unlockResult, setUnlockResult] = useState<AuthenticationResult | null>(null);

  async function authenticate(messageKey: PromptKey): Promise<AuthenticationResult> {
    dispatch({ type: 'authenticationStarted' });
    const result = await requestAuthentication(services, t, messageKey);
    dispatch({ type: 'authenticationEnded', isAuthenticated: isAccessGranted(result) });
    return result;
  }

  async function unlock(): Promise<void> {
    if (state.isAuthenticating) return;
    const result = await authenticate('lock.unlockPrompt');
    setUnlockResult(result);
    if (result !== 'no_passcode') return;
    const today = toLocalDate(clock.getNow());
    await updateProfile(database, { lockEnabled: false }, today).catch(logError);
  }

  function getCover(): LockCover | null {
    if (unlockResult === 'no_passcode') return 'turned_off';
    if (!isEnabled || !isContentCovered(state)) return null;
    if (!state.isLocked) return 'obscured';
    return unlockResult === 'failed' && !state.isAuthenticating ? 'failed' : 'locked';
  }

  useEffect(() => {
    // The status can change between the first render and this effect.
    dispatch({ type: 'appStatusChanged', appStatus: appState.getStatus() });
    return appState.subscribe((appStatus) => dispatch({ type: 'appStatusChanged', appStatus }));
  }, [appState]);

  useEffect(() => {
    screenPrivacy.setEnabled(isEnabled).catch(logError);
    storeLockFlag(services, isEnabled).catch(logError);
  }, [screenPrivacy, services, isEnabled]);

  const isPromptDue = isEnabled && shouldPrompt(state);
  const promptToUnlock = useEffectEvent(unlock);
  useEffect(() => {
    if (isPromptDue) void promptToUnlock();
  }, [isPromptDue]);

  return { cover: getCover(), authenticate, unlock, dismissMessage: () => setUnlockResult(null) };
}
