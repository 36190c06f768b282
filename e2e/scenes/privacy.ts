import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [{ name: 'privacy', url: '/privacy', height: 1600 }];
