import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';
import type { TFunction } from 'i18next';

import type { LogName } from '@/core/backup/backupSchema';
import { formatCsv, type CsvCell } from '@/core/backup/formatCsv';
import type { Units } from '@/core/entities';
import { ALL_DATES, toLocalDate, type LocalDate } from '@/core/localDate';
import { roundToDecimals } from '@/core/numbers';
import { convertKgToUnits, convertMlToUnits } from '@/core/units';
import type { Database } from '@/db/database';
import { listDoses } from '@/db/repositories/doseRepository';
import { listMeals } from '@/db/repositories/mealRepository';
import { listMedications } from '@/db/repositories/medicationRepository';
import { listSymptoms } from '@/db/repositories/symptomRepository';
import { listVictories } from '@/db/repositories/victoryRepository';
import { listWater } from '@/db/repositories/waterRepository';
import { listWeights } from '@/db/repositories/weightRepository';
import { getMedicationName } from '@/features/medication/medicationText';
import { getTemporaryLocation } from '@/services/files/fileLocations';
import type { Services } from '@/services/services';

export type CsvLogName = Exclude<LogName, 'photos'>;

/** The columns after the date and the time. Each row starts with its local date and its instant. */
interface CsvTable {
  headers: string[];
  rows: [LocalDate, string, ...CsvCell[]][];
}

type LoadTable = (database: Database, t: TFunction, units: Units) => Promise<CsvTable>;

const DECIMAL_COUNT = 2;

function roundCell(value: number): number {
  return roundToDecimals(value, DECIMAL_COUNT);
}

const TABLE_LOADERS: Record<CsvLogName, LoadTable> = {
  async doses(database, t) {
    const medications = await listMedications(database);
    const namesById = new Map(
      medications.map((medication) => [medication.id, getMedicationName(t, medication)]),
    );
    return {
      headers: [
        t('backup.csv.medication'),
        `${t('common.dose')} (mg)`,
        t('backup.csv.site'),
        t('forms.note'),
      ],
      rows: (await listDoses(database, ALL_DATES)).map((dose) => [
        dose.localDate,
        dose.takenAt,
        namesById.get(dose.medicationId) ?? null,
        dose.doseMg,
        dose.site && t(`doses.sites.${dose.site}`),
        dose.notes,
      ]),
    };
  },
  weights: async (database, t, units) => ({
    headers: [`${t('common.weight')} (${units})`],
    rows: (await listWeights(database, ALL_DATES)).map(({ localDate, date, weightKg }) => [
      localDate,
      date,
      roundCell(convertKgToUnits(weightKg, units)),
    ]),
  }),
  meals: async (database, t) => ({
    headers: [
      t('common.meal'),
      t('backup.csv.food'),
      t('backup.csv.servings'),
      `${t('common.calories')} (kcal)`,
      `${t('common.protein')} (g)`,
    ],
    rows: (await listMeals(database, ALL_DATES)).map((meal) => [
      meal.localDate,
      meal.date,
      t(`meals.slots.${meal.slot}`),
      meal.name,
      ...[meal.servings, meal.kcal, meal.proteinG].map(roundCell),
    ]),
  }),
  water: async (database, t, units) => ({
    headers: [`${t('common.water')} (${units === 'lb' ? 'fl oz' : 'mL'})`],
    rows: (await listWater(database, ALL_DATES)).map(({ localDate, date, ml }) => [
      localDate,
      date,
      roundCell(convertMlToUnits(ml, units)),
    ]),
  }),
  symptoms: async (database, t) => ({
    headers: [t('common.symptom'), t('backup.csv.severity'), t('forms.note')],
    rows: (await listSymptoms(database, ALL_DATES)).map((symptom) => [
      symptom.localDate,
      symptom.at,
      t(`symptoms.types.${symptom.type}`),
      symptom.severity,
      symptom.notes,
    ]),
  }),
  victories: async (database, t) => ({
    headers: [t('forms.note')],
    rows: (await listVictories(database)).map(({ localDate, date, text }) => [
      localDate,
      date,
      text,
    ]),
  }),
};

export const CSV_LOG_NAMES = Object.keys(TABLE_LOADERS) as CsvLogName[];

/** Shares one log as CSV, oldest first, in the user's language and units. */
export async function exportCsv(
  { database, files, sharing, clock }: Pick<Services, 'database' | 'files' | 'sharing' | 'clock'>,
  logName: CsvLogName,
  t: TFunction,
  units: Units,
): Promise<void> {
  const { headers, rows } = await TABLE_LOADERS[logName](database, t, units);
  const text = formatCsv([
    [t('backup.csv.date'), t('backup.csv.time'), ...headers],
    ...rows.map(([localDate, instant, ...cells]) => [
      localDate,
      lightFormat(new Date(instant), 'HH:mm'),
      ...cells,
    ]),
  ]);
  const location = getTemporaryLocation(`andante-${logName}-${toLocalDate(clock.getNow())}.csv`);
  await files.writeBytes(location, strToU8(text));
  await sharing.shareFile(location, 'text/csv');
}
