import { parseProduct } from '@/core/barcode/parseProduct';
import type { FoodLookup } from '@/services/foodLookup/foodLookup';

import { createModeControl, type ModeControl } from './modeControl';
import { SAMPLE_PRODUCTS } from './sampleProducts';

const MODES = ['online', 'slow', 'offline', 'refusing', 'timeout'] as const;
const SLOW_DELAY_MS = 3000;

export interface FakeFoodLookup extends FoodLookup {
  control: ModeControl<(typeof MODES)[number]>;
  requestedCodes: string[];
}

export function createFakeFoodLookup(): FakeFoodLookup {
  const control = createModeControl(MODES);
  const requestedCodes: string[] = [];
  return {
    control,
    requestedCodes,
    async findProduct({ code }, languageTag) {
      requestedCodes.push(code);
      const mode = control.getMode();
      if (mode === 'offline' || mode === 'timeout') return { status: mode };
      if (mode === 'refusing') return { status: 'busy' };
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
      const product = SAMPLE_PRODUCTS.find((sample) => sample.code === code)?.fields;
      return parseProduct({ status: product ? 1 : 0, product }, languageTag) ?? { status: 'busy' };
    },
  };
}
