import { requireOptionalNativeModule, type NativeModule } from 'expo';

import { logError } from '../logError';
import type { Billing, BillingFailure, PurchaseResult, RestoreResult } from './billing';

/** The identifier of the auto-renewable subscription in App Store Connect. */
export const PRO_PRODUCT_ID = 'andante.pro.monthly';

/** The functions of modules/store-billing, which is linked only on iOS. */
declare class StoreBillingModule extends NativeModule<{ onTransactionUpdate(): void }> {
  hasEntitlement(productId: string): Promise<boolean>;
  getDisplayPrice(productId: string): Promise<string | null>;
  purchase(productId: string): Promise<Exclude<PurchaseResult['status'], 'unreachable'>>;
  /** Resolves to false if the user cancels the sign-in prompt. */
  syncTransactions(): Promise<boolean>;
}

function getStore(): StoreBillingModule | null {
  return requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
}

async function callStore<Result>(
  operation: (store: StoreBillingModule) => Promise<Result>,
): Promise<Result | BillingFailure> {
  const store = getStore();
  if (!store) return { status: 'unavailable' };
  try {
    return await operation(store);
  } catch (error) {
    logError(error);
    return { status: 'unreachable' };
  }
}

async function readSubscription(
  store: StoreBillingModule,
): Promise<{ status: 'active' | 'inactive' }> {
  return { status: (await store.hasEntitlement(PRO_PRODUCT_ID)) ? 'active' : 'inactive' };
}

export function createDeviceBilling(): Billing {
  return {
    getStatus: () => callStore(readSubscription),
    getOffer: () =>
      callStore(async (store) => {
        const price = await store.getDisplayPrice(PRO_PRODUCT_ID);
        return price ? { status: 'available', price } : { status: 'unavailable' };
      }),
    buy: () => callStore(async (store) => ({ status: await store.purchase(PRO_PRODUCT_ID) })),
    restore: () =>
      callStore<RestoreResult>(async (store) =>
        (await store.syncTransactions()) ? readSubscription(store) : { status: 'cancelled' },
      ),
    subscribeToChanges(listener) {
      const subscription = getStore()?.addListener('onTransactionUpdate', listener);
      return () => subscription?.remove();
    },
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  };
}
