import { requireOptionalNativeModule } from 'expo';

import { createDeviceBilling, PRO_PRODUCT_ID } from '../createDeviceBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const store = {
  hasEntitlement: jest.fn(),
  getDisplayPrice: jest.fn(),
  purchase: jest.fn(),
  syncTransactions: jest.fn(),
  addListener: jest.fn(),
};
const billing = createDeviceBilling();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(store);
});

test.each(['getStatus', 'getOffer', 'buy', 'restore'] as const)(
  '%s is unavailable without the native module, as on Android',
  async (method) => {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
    expect(await billing[method]()).toEqual({ status: 'unavailable' });
  },
);

test.each([
  [true, 'active'],
  [false, 'inactive'],
])('an entitlement of %p is %s', async (hasEntitlement, status) => {
  store.hasEntitlement.mockResolvedValue(hasEntitlement);
  expect(await billing.getStatus()).toEqual({ status });
});

test("the offer has the store's formatted price", async () => {
  store.getDisplayPrice.mockResolvedValue('5,99 €');
  expect(await billing.getOffer()).toEqual({ status: 'available', price: '5,99 €' });
});

test('a product that the store does not list is unavailable', async () => {
  store.getDisplayPrice.mockResolvedValue(null);
  expect(await billing.getOffer()).toEqual({ status: 'unavailable' });
});

test("buy purchases the Pro product and returns the store's status", async () => {
  store.purchase.mockResolvedValue('pending');
  expect(await billing.buy()).toEqual({ status: 'pending' });
  expect(store.purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID);
});

test('a StoreKit error is unreachable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  store.purchase.mockRejectedValue(new Error('networkError'));
  expect(await billing.buy()).toEqual({ status: 'unreachable' });
});

test('restore reads the entitlement after a completed sync', async () => {
  store.syncTransactions.mockResolvedValue(true);
  store.hasEntitlement.mockResolvedValue(true);
  expect(await billing.restore()).toEqual({ status: 'active' });
});

test('restore is cancelled when the sign-in prompt is dismissed', async () => {
  store.syncTransactions.mockResolvedValue(false);
  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

test('unsubscribing removes the transaction listener', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });
  billing.subscribeToChanges(listener)();
  expect(store.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
