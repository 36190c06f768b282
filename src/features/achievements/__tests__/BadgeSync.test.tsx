import { act } from 'expo-router/testing-library';

import { deleteAllRecords } from '@/db/repositories/backupRepository';
import { badges, doses } from '@/db/schema';
import { buildDose } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

import { RECONCILE_DELAY_MS } from '../BadgeSync';

test('a reconciliation that is in progress during "delete all data" stores no badge', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { database, createId } = await renderApp({
    async seed(database, services) {
      await database.insert(doses).values(buildDose());
      // The reconciliation creates the badge ids after it has read the log.
      jest.spyOn(services, 'createId').mockImplementationOnce(() => {
        void deleteAllRecords(database);
        return 'badge';
      });
    },
  });
  await act(() => jest.advanceTimersByTimeAsync(2 * RECONCILE_DELAY_MS));
  expect(createId).toHaveBeenCalled();
  expect(await database.$count(badges)).toBe(0);
});
