import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceAuthentication } from '../createDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock Andante', cancelLabel: 'Cancel' };

test('leaves the passcode fallback on and reports a success', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await createDeviceAuthentication().authenticate(PROMPT)).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Andante',
    cancelLabel: 'Cancel',
    requireConfirmation: false,
  });
});

test.each([
  ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['system_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['lockout', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.NONE, 'no_passcode'],
  ['passcode_not_set', SecurityLevel.NONE, 'no_passcode'],
] as const)('maps the error %s at security level %d to %s', async (error, level, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await createDeviceAuthentication().authenticate(PROMPT)).toBe(expected);
});
