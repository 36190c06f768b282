import type { Scene } from '../support/scenes';

function createLockScene(name: string, authentication: string): Scene {
  return { name, url: '/', setup: { profile: { lockEnabled: true }, modes: { authentication } } };
}

export const scenes: Scene[] = [
  createLockScene('lock', 'cancelled'),
  createLockScene('lock-failed', 'failed'),
  createLockScene('lock-turned-off', 'no_passcode'),
  {
    ...createLockScene('lock-obscured', 'authenticated'),
    act: (page) => page.evaluate(() => window.andante.appState.setStatus('inactive')),
  },
];
