import fc from 'fast-check';

import { MS_PER_HOUR } from '@/core/localDate';
import { openBackup, restoreBackup } from '@/features/backup/restoreBackup';
import { writeBackup } from '@/features/backup/writeBackup';
import { getTemporaryLocation } from '@/services/files/fileLocations';

import { defineCommand } from './logCommand';

const BACKUP_LOCATION = getTemporaryLocation('backup.zip');

/** Both ends of the date line, both hemispheres' daylight saving, and fractional offsets. */
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

export const moveClockCommand = defineCommand(
  'moveClock',
  fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: -96, max: 240 })),
  async (model, _, hourCount) => {
    model.nowMs += hourCount * MS_PER_HOUR;
  },
);

export const changeTimeZoneCommand = defineCommand(
  'changeTimeZone',
  fc.constantFrom(...TIME_ZONES),
  async (model, _, timeZone) => {
    model.timeZone = timeZone;
    setTimeZone(timeZone);
  },
);

export const backUpCommand = defineCommand('backUp', fc.constant(null), async (model, app) => {
  model.backupLog = model.log;
  await writeBackup(app, BACKUP_LOCATION, app.clock.getNow());
});

export const restoreCommand = defineCommand(
  'restore',
  fc.constant(null),
  async (model, app) => {
    model.log = model.backupLog ?? model.log;
    await restoreBackup(app, await openBackup(app.files, BACKUP_LOCATION));
    app.undo = null;
  },
  (model) => model.backupLog !== null,
);
