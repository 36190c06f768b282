import type { Billing, BillingFailure, SubscriptionResult } from '@/services/billing/billing';

import { createModeControl, type ModeControl } from './modeControl';

/**
 * The first four modes are the result of the next purchase. `subscribed` and `expired` change the
 * store's record from outside the app, as an approval or a lapse does.
 */
const MODES = [
  'purchased',
  'cancelled',
  'pending',
  'refused',
  'subscribed',
  'expired',
  'unreachable',
  'unavailable',
] as const;

type BillingMode = (typeof MODES)[number];

export interface FakeBilling extends Billing {
  control: ModeControl<BillingMode>;
}

export function createFakeBilling(): FakeBilling {
  const control = createModeControl(MODES);
  const listeners = new Set<() => void>();
  let isSubscribed = false;

  function getFailure(): BillingFailure | null {
    const mode = control.getMode();
    return mode === 'unreachable' || mode === 'unavailable' ? { status: mode } : null;
  }

  async function getStatus(): Promise<SubscriptionResult> {
    return getFailure() ?? { status: isSubscribed ? 'active' : 'inactive' };
  }

  function setMode(mode: BillingMode): void {
    control.setMode(mode);
    if (mode !== 'subscribed' && mode !== 'expired') return;
    isSubscribed = mode === 'subscribed';
    listeners.forEach((listener) => listener());
  }

  return {
    control: { ...control, setMode },
    getStatus,
    restore: getStatus,
    getOffer: async () => getFailure() ?? { status: 'available', price: '$4.99' },
    async buy() {
      const mode = control.getMode();
      if (mode !== 'purchased' && mode !== 'subscribed' && mode !== 'expired')
        return { status: mode };
      isSubscribed = true;
      return { status: 'purchased' };
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    managementUrl: 'https://store.example/subscriptions',
  };
}
