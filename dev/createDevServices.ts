import type { Services } from '@/services/services';

import { restoreDevSettings } from './devSettings';

/** Each branch is required lazily: a browser cannot evaluate the device adapters. */
export async function createDevServices(): Promise<Services> {
  if (process.env.EXPO_OS === 'web') {
    const {
      createBrowserServices,
    }: typeof import('./browser/createBrowserServices') = require('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const {
    createPhoneServices,
  }: typeof import('./createPhoneServices') = require('./createPhoneServices');
  return restoreDevSettings(await createPhoneServices());
}
