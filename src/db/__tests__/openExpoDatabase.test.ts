import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoDatabase } from '../openExpoDatabase';
import { prepareDatabase } from '../prepareDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../prepareDatabase');

beforeEach(() => {
  jest.clearAllMocks();
});

test('a second start in the same runtime reuses the connection', async () => {
  const database = await openExpoDatabase('remounted.db');

  expect(await openExpoDatabase('remounted.db')).toBe(database);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a retry after a failed migration migrates again on the same connection', async () => {
  jest.mocked(prepareDatabase).mockRejectedValueOnce(new Error('disk full'));
  await expect(openExpoDatabase('retried.db')).rejects.toThrow('disk full');

  await openExpoDatabase('retried.db');

  expect(prepareDatabase).toHaveBeenCalledTimes(2);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
