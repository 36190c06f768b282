import fc from 'fast-check';

import { toLocalDate, type LocalDate } from '@/core/localDate';
import type { Services } from '@/services/services';
import type { FakeNotifications } from '@dev/fakes/createFakeNotifications';

import { loadActualFigures } from './actualFigures';
import { calculateExpectedFigures } from './expectedFigures';
import { formatLocalTime, type LogModel } from './logModel';

export interface AppUnderTest extends Pick<Services, 'database' | 'files' | 'clock' | 'createId'> {
  notifications: FakeNotifications;
  /** Reverts the latest change in both the model and the app. Null when no Undo is on offer. */
  undo: (() => Promise<void>) | null;
}

export type LogCommand = fc.AsyncCommand<LogModel, AppUnderTest>;

export function getAppDate({ clock }: AppUnderTest): LocalDate {
  return toLocalDate(clock.getNow());
}

/** `apply` changes the model and the app. The command then compares their figures. */
export function defineCommand<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  apply: (model: LogModel, app: AppUnderTest, input: Input) => Promise<void>,
  isApplicable: (model: LogModel) => boolean = () => true,
): fc.Arbitrary<LogCommand> {
  return inputArbitrary.map((input) => ({
    check: isApplicable,
    async run(model, app) {
      await apply(model, app, input);
      const figures = await loadActualFigures(app, (timeMs) => formatLocalTime(model, timeMs));
      expect(figures).toEqual(calculateExpectedFigures(model));
    },
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}
