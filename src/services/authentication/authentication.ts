/**
 * - `cancelled`: the user or the system dismissed the prompt.
 * - `failed`: the user was not recognized, or the sensor reported an error.
 * - `no_passcode`: the phone has no screen lock, so no attempt can succeed.
 */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'no_passcode';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface Authentication {
  /** Asks for a fingerprint or face, with the phone's passcode as the fallback. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
