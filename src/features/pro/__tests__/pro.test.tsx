import { act, screen } from 'expo-router/testing-library';

import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { pressButton, renderApp, resumeApp, settleApp } from '@dev/testing/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $4.99 a month';
const EARLIER_CHECK = { isPro: true, freeScansUsed: 3, checkedAt: '2027-01-01T08:00:00.000Z' };

describe('buying', () => {
  test("at the store's price activates Pro", async () => {
    await renderApp({ url: '/pro' });
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /haven’t been charged/],
    ['pending', /waiting for approval/],
    ['refused', /declined the purchase/],
    ['unreachable', /couldn’t be reached/],
  ] as const)('with the result %s explains it and grants nothing', async (mode, message) => {
    const { billing, database } = await renderApp({ url: '/pro' });
    billing.control.setMode(mode);
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await getEntitlement(database)).isPro).toBe(false);
  });

  test('that was pending activates Pro when the store approves it', async () => {
    const { billing } = await renderApp({ url: '/pro', modes: { billing: 'pending' } });
    await pressButton(SUBSCRIBE_LABEL);
    act(() => billing.control.setMode('subscribed'));
    await settleApp();
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('is not undone by a slow check that started before it', async () => {
    const services = await renderApp({ url: '/pro' });
    jest
      .spyOn(services.billing, 'getStatus')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 2000, { status: 'inactive' })),
      );
    await resumeApp(services);
    await pressButton(SUBSCRIBE_LABEL);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect((await getEntitlement(services.database)).isPro).toBe(true);
  });

  test('is not offered where purchases are unavailable', async () => {
    await renderApp({ url: '/pro', modes: { billing: 'unavailable' } });
    expect(screen.getByText(/isn’t sold on Android/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('is offered after a retry reaches the store', async () => {
    const { billing } = await renderApp({ url: '/pro', modes: { billing: 'unreachable' } });
    billing.control.setMode('purchased');
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });
});

test('restoring activates Pro', async () => {
  const { billing } = await renderApp({ url: '/pro' });
  await billing.buy();
  await pressButton('Restore purchase');
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
  await renderApp({ url: '/pro' });
  await pressButton('Restore purchase');
  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test("a subscriber can open the store's management page", async () => {
  const { billing, links } = await renderApp({ url: '/pro', modes: { billing: 'subscribed' } });
  await pressButton('Manage or cancel');
  expect(links.openedUrls).toEqual([billing.managementUrl]);
});

describe('the entitlement', () => {
  test('ends when the launch check finds no subscription', async () => {
    const { database } = await renderApp({
      url: '/pro',
      seed: (database) => updateEntitlement(database, EARLIER_CHECK),
    });
    expect(await getEntitlement(database)).toMatchObject({
      isPro: false,
      checkedAt: expect.stringMatching(/^2027-01-10/),
    });
  });

  test('is checked again on resume', async () => {
    const services = await renderApp({ url: '/pro', modes: { billing: 'subscribed' } });
    jest.spyOn(services.billing, 'getStatus').mockResolvedValue({ status: 'inactive' });
    await resumeApp(services);
    expect((await getEntitlement(services.database)).isPro).toBe(false);
  });

  test('is unchanged while the store is unreachable', async () => {
    const { database } = await renderApp({
      url: '/pro',
      modes: { billing: 'unreachable' },
      seed: (database) => updateEntitlement(database, EARLIER_CHECK),
    });
    expect(await getEntitlement(database)).toMatchObject(EARLIER_CHECK);
  });

  test('is copied to secure storage', async () => {
    const { secureStorage } = await renderApp({ url: '/pro' });
    await pressButton(SUBSCRIBE_LABEL);
    expect(await secureStorage.getItem('entitlement')).toContain('"isPro":true');
  });

  test('returns from secure storage after a reinstall', async () => {
    const { database } = await renderApp({
      url: '/pro',
      modes: { billing: 'unreachable' },
      seed: (_, { secureStorage }) =>
        secureStorage.setItem('entitlement', JSON.stringify(EARLIER_CHECK)),
    });
    expect(await getEntitlement(database)).toMatchObject(EARLIER_CHECK);
  });

  test('is still checked when its cache is invalid', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await renderApp({
      url: '/pro',
      modes: { billing: 'subscribed' },
      seed: (_, { secureStorage }) => secureStorage.setItem('entitlement', '{"isPro":'),
    });
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});

test('Settings shows the plan, and restores a purchase', async () => {
  const { billing } = await renderApp({ url: '/settings' });
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  await billing.buy();
  await pressButton('Restore purchase');
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});
