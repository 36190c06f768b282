import { createTestId, TEST_NOW } from './builders';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openNodeDatabase } from '../node/openNodeDatabase';

export type TestServices = FakeServices & {
  /** While true, each write to the database fails. */
  setDiskFull(isFull: boolean): void;
};

/** Fakes over an empty in-memory database, with the clock at `now`. */
export async function createTestServices(now: string = TEST_NOW): Promise<TestServices> {
  let isDiskFull = false;
  const database = await openNodeDatabase({
    onStatement(statement) {
      if (isDiskFull && /^(insert|update|delete)/i.test(statement)) throw new Error('SQLITE_FULL');
    },
  });
  const services = createFakeServices(database);
  services.clock.setNow(new Date(now));
  return {
    ...services,
    createId: createTestId,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
