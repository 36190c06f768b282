import Constants from 'expo-constants';

import { createOpenFoodFactsLookup } from './createOpenFoodFactsLookup';
import type { FoodLookup } from './foodLookup';

export function createDeviceFoodLookup(): FoodLookup {
  const config = Constants.expoConfig;
  const contact = process.env.EXPO_PUBLIC_CONTACT_EMAIL || config?.android?.package;
  return createOpenFoodFactsLookup({
    baseUrl: 'https://world.openfoodfacts.org',
    userAgent: `Andante/${config?.version} (${contact})`,
    timeoutMs: 8000,
  });
}
