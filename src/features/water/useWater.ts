import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DailyWater } from '@/core/dailyTotals';
import type { Units, WaterEntry } from '@/core/entities';
import { toLocalDate, toTimestampOnDate, type DateRange, type LocalDate } from '@/core/localDate';
import { convertUnitsToMl } from '@/core/units';
import { listDailyWater } from '@/db/repositories/dailyTotalsRepository';
import { deleteWater, listWater, saveWater } from '@/db/repositories/waterRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

/** A small glass, a glass and a bottle, in mL or fl oz. */
const PRESET_VOLUMES: Record<Units, readonly number[]> = { kg: [150, 250, 500], lb: [4, 8, 16] };

export function listPresetsMl(units: Units): number[] {
  return PRESET_VOLUMES[units].map((volume) => convertUnitsToMl(volume, units));
}

export function getGlassMl(units: Units): number {
  return listPresetsMl(units)[1];
}

export function useWaterEntriesQuery(localDate: LocalDate): UseQueryResult<WaterEntry[]> {
  return useDatabaseQuery({
    key: ['waterEntries', localDate],
    tables: ['water'],
    load: (database) => listWater(database, { startDate: localDate, endDate: localDate }),
  });
}

export function useDailyWaterQuery(range: DateRange): UseQueryResult<DailyWater[]> {
  return useDatabaseQuery({
    key: ['dailyWater', range],
    tables: ['water'],
    load: (database) => listDailyWater(database, range),
  });
}

export function useWaterMutations(): EntryMutations<WaterEntry> {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  return useEntryMutations({
    save: saveWater,
    remove: deleteWater,
    getSavedMessage: ({ ml }) => t('water.saved', { amount: formatVolume(ml) }),
    deletedMessage: t('water.deleted'),
    deleteTitle: t('water.deleteTitle'),
  });
}

/** Returns a function that logs `ml` on `localDate`, which defaults to today. */
export function useAddWater(): (ml: number, localDate?: LocalDate) => void {
  const { clock, createId } = useServices();
  const { saveEntry } = useWaterMutations();
  return (ml, localDate) => {
    const now = clock.getNow();
    const timestamp = toTimestampOnDate(localDate ?? toLocalDate(now), now);
    void saveEntry({ id: createId(), date: timestamp.instant, localDate: timestamp.localDate, ml });
  };
}
