import type {
  Authentication,
  AuthenticationResult,
} from '@/services/authentication/authentication';

import { createModeControl, type ModeControl } from './modeControl';

export interface FakeAuthentication extends Authentication {
  /** In the mode `waiting`, a prompt stays open until `closePrompt` is called. */
  control: ModeControl<AuthenticationResult | 'waiting'>;
  closePrompt(result: AuthenticationResult): void;
  getPromptCount(): number;
}

export function createFakeAuthentication(): FakeAuthentication {
  const control = createModeControl([
    'authenticated',
    'cancelled',
    'failed',
    'no_passcode',
    'waiting',
  ]);
  let promptCount = 0;
  let resolvePrompt: ((result: AuthenticationResult) => void) | null = null;

  return {
    control,
    getPromptCount: () => promptCount,
    async authenticate() {
      promptCount += 1;
      const mode = control.getMode();
      if (mode !== 'waiting') return mode;
      return new Promise((resolve) => {
        resolvePrompt = resolve;
      });
    },
    closePrompt(result) {
      if (!resolvePrompt) throw new Error('closePrompt was called with no prompt open');
      resolvePrompt(result);
      resolvePrompt = null;
    },
  };
}
