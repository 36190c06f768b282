import type { HealthRecord, HealthWeight } from '@/core/health/healthRecord';
import { addDays, MS_PER_DAY, toDateAtTime, toLocalDate } from '@/core/localDate';
import type { HealthStoreKind, HealthStore } from '@/services/healthStore/healthStore';

import { createModeControl, type ModeControl } from './modeControl';

const MODES = [
  'granted',
  'scale_connected',
  'history_refused',
  'write_refused',
  'refused',
  'failing',
  'update_required',
  'unavailable',
] as const;
const DEFAULT_HISTORY_MS = 30 * MS_PER_DAY;
/** What the scale of mode `scale_connected` measured, from yesterday backwards. */
const SCALE_WEIGHTS_KG = [88.3, 88.5, 88.4, 88.7, 88.6];

export interface FakeHealthStore extends HealthStore {
  control: ModeControl<(typeof MODES)[number]>;
  /** Adds or replaces records, as another app does. */
  saveRecords(records: readonly HealthRecord[]): void;
  deleteRecord(externalId: string): void;
  expireCursors(): void;
  listWrittenWeights(): HealthWeight[];
}

function listScaleRecords(now: Date): HealthRecord[] {
  return SCALE_WEIGHTS_KG.map((weightKg, index) => {
    const localDate = addDays(toLocalDate(now), -1 - index);
    const measuredAt = toDateAtTime(localDate, 6, 30);
    return { externalId: `scale-${localDate}`, measuredAt, weightKg, utcOffsetSeconds: null };
  });
}

export function createFakeHealthStore(
  provider: HealthStoreKind = 'health_connect',
): FakeHealthStore {
  const control = createModeControl(MODES);
  const recordsById = new Map<string, HealthRecord>();
  const writtenById = new Map<string, { weight: HealthWeight; version: number }>();
  /** The id of each changed record, in order. A cursor is a length of this list. */
  const changedIds: string[] = [];
  let minValidCursor = 0;

  async function hasAccess(direction: string): Promise<boolean> {
    return control.getMode() !== 'refused' && control.getMode() !== `${direction}_refused`;
  }

  async function assertAccess(direction: string): Promise<void> {
    if (control.getMode() === 'failing' || !(await hasAccess(direction))) {
      throw new Error(`${direction} failed in mode "${control.getMode()}"`);
    }
  }

  function saveRecords(records: readonly HealthRecord[]): void {
    for (const record of records) {
      recordsById.set(record.externalId, record);
      changedIds.push(record.externalId);
    }
  }

  return {
    provider,
    control,
    saveRecords,
    hasAccess,
    requestAccess: hasAccess,
    openSettings: async () => undefined,
    listWrittenWeights: () => [...writtenById.values()].map(({ weight }) => weight),

    deleteRecord(externalId) {
      recordsById.delete(externalId);
      changedIds.push(externalId);
    },

    expireCursors() {
      minValidCursor = changedIds.length;
    },

    async getAvailability() {
      const mode = control.getMode();
      return mode === 'unavailable' || mode === 'update_required' ? mode : 'available';
    },

    async readHistory(now) {
      await assertAccess('read');
      if (control.getMode() === 'scale_connected') saveRecords(listScaleRecords(now));
      const isLimited = control.getMode() === 'history_refused';
      const records = [...recordsById.values()].filter(
        ({ measuredAt }) =>
          !isLimited || now.getTime() - measuredAt.getTime() <= DEFAULT_HISTORY_MS,
      );
      return { records, cursor: String(changedIds.length), isLimited };
    },

    async readChanges(cursor) {
      await assertAccess('read');
      if (Number(cursor) < minValidCursor || Number(cursor) > changedIds.length) return null;
      const ids = [...new Set(changedIds.slice(Number(cursor)))];
      return {
        records: ids.flatMap((id) => recordsById.get(id) ?? []),
        deletedIds: ids.filter((id) => !recordsById.has(id)),
        cursor: String(changedIds.length),
      };
    },

    async writeWeights(weights, version) {
      await assertAccess('write');
      for (const weight of weights) {
        const storedVersion = writtenById.get(weight.id)?.version ?? -1;
        if (version > storedVersion) writtenById.set(weight.id, { weight, version });
      }
    },

    async deleteWeights(weightIds) {
      await assertAccess('write');
      weightIds.forEach((id) => writtenById.delete(id));
    },
  };
}
