import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Authentication, AuthenticationPrompt, AuthenticationResult } from './authentication';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

async function authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  const result = await authenticateAsync({
    promptMessage: prompt.message,
    cancelLabel: prompt.cancelLabel,
    requireConfirmation: false,
  });
  if (result.success) return 'authenticated';
  if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
  // The error code cannot decide this: `not_enrolled` means "no passcode" on Android, but
  // "no biometrics" on iOS.
  return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'no_passcode' : 'failed';
}

export function createDeviceAuthentication(): Authentication {
  return { authenticate };
}
