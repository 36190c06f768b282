import fc from 'fast-check';

import { medications, profiles } from '@/db/schema';
import { createFakeFiles } from '@dev/fakes/createFakeFiles';
import { createFakeNotifications } from '@dev/fakes/createFakeNotifications';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';

import { buildMedication, buildProfile, createTestId } from '../../builders';
import {
  addCommand,
  deleteCommand,
  editCommand,
  logFoodCommand,
  undoCommand,
} from '../entryCommands';
import type { AppUnderTest, LogCommand } from '../logCommand';
import type { LogModel } from '../logModel';
import {
  backUpCommand,
  changeTimeZoneCommand,
  moveClockCommand,
  restoreCommand,
} from '../phoneCommands';
import { chooseMedicationCommand, editProfileCommand } from '../settingCommands';

const RUN_COUNT = 40;
const MAX_COMMAND_COUNT = 140;

/** Shortly before a new year, and before daylight saving changes in each hemisphere. */
const START_INSTANTS = [
  '2026-12-27T23:30Z',
  '2027-03-10T07:00Z',
  '2027-03-26T12:00Z',
  '2027-08-30T09:00Z',
  '2027-10-26T00:15Z',
];

const COMMAND_WEIGHTS: [fc.Arbitrary<LogCommand>, number][] = [
  [addCommand, 6],
  [logFoodCommand, 1],
  [editCommand, 2],
  [deleteCommand, 2],
  [undoCommand, 3],
  [editProfileCommand, 1],
  [chooseMedicationCommand, 1],
  [moveClockCommand, 2],
  [changeTimeZoneCommand, 1],
  [backUpCommand, 1],
  [restoreCommand, 1],
];

async function createInitialState(
  startInstant: string,
): Promise<{ model: LogModel; real: AppUnderTest }> {
  setTimeZone('UTC');
  const profile = buildProfile();
  const medication = buildMedication();
  const { sex, birthYear, heightCm, activity, program, calorieGoal } = profile;
  const model: LogModel = {
    log: {
      profile: { sex, birthYear, heightCm, activity, program },
      calorieGoal,
      medications: [medication],
      entries: [],
    },
    backupLog: null,
    nowMs: Date.parse(startInstant),
    timeZone: 'UTC',
  };
  const app: AppUnderTest = {
    database: await openNodeDatabase(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    clock: { getNow: () => new Date(model.nowMs) },
    createId: createTestId,
    undo: null,
  };
  app.notifications.control.setMode('granted');
  await app.database.insert(profiles).values(profile);
  await app.database.insert(medications).values(medication);
  return { model, real: app };
}

test('totals, calorie goal, next dose, streak and reminders follow the model', async () => {
  const commandsArbitrary = fc.commands(
    COMMAND_WEIGHTS.flatMap(([command, weight]) => Array.from({ length: weight }, () => command)),
    { maxCommands: MAX_COMMAND_COUNT, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...START_INSTANTS),
      commandsArbitrary,
      (startInstant, commands) =>
        fc.asyncModelRun(() => createInitialState(startInstant), commands),
    ),
    { numRuns: RUN_COUNT },
  );
});
