import { createDeviceServices } from '@/services/createDeviceServices';

import type { DevServices } from './devSettings';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeClock } from './fakes/createFakeClock';
import { createFakeDrugLookup } from './fakes/createFakeDrugLookup';
import { createFakeFoodLookup } from './fakes/createFakeFoodLookup';

/** A development build uses the device adapters, and fakes only the calls that leave the phone. */
export async function createPhoneServices(): Promise<DevServices> {
  return {
    ...(await createDeviceServices()),
    clock: createFakeClock(),
    billing: createFakeBilling(),
    drugLookup: createFakeDrugLookup(),
    foodLookup: createFakeFoodLookup(),
  };
}
