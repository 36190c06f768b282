import type { DrugLookup } from '@/services/drugLookup/drugLookup';

import { createModeControl, type ModeControl } from './modeControl';

const MODES = ['found', 'no_match', 'slow', 'offline'] as const;
const SLOW_RESPONSE_MS = 6000;

export const FAKE_RXCUIS = {
  semaglutide: '1991302',
  tirzepatide: '2601723',
  liraglutide: '475968',
  dulaglutide: '1551291',
};

export interface FakeDrugLookup extends DrugLookup {
  control: ModeControl<(typeof MODES)[number]>;
}

export function createFakeDrugLookup(): FakeDrugLookup {
  const control = createModeControl(MODES);
  return {
    control,
    async findRxcuis() {
      const mode = control.getMode();
      if (mode === 'offline') return { status: 'unavailable', cause: new Error('mode is offline') };
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return { status: 'found', rxcuis: mode === 'no_match' ? {} : FAKE_RXCUIS };
    },
  };
}
