import * as z from 'zod';

import type { Medication } from '@/core/entities';
import { INGREDIENTS } from '@/core/medication/catalog';
import { updateRxcui } from '@/db/repositories/medicationRepository';
import type { RxcuiTable } from '@/services/drugLookup/drugLookup';
import type { Services } from '@/services/services';

const STORAGE_KEY = 'rxcuis';
const tableSchema = z.partialRecord(z.enum(INGREDIENTS), z.string());

type LookupServices = Pick<Services, 'database' | 'drugLookup' | 'keyValueStorage'>;

/**
 * The first answer is stored and never requested again. A retry for only those ingredients that
 * have no match would reveal that the user takes one of them.
 */
async function getRxcuiTable({ drugLookup, keyValueStorage }: LookupServices): Promise<RxcuiTable> {
  const storedText = await keyValueStorage.getItem(STORAGE_KEY);
  if (storedText !== null) return tableSchema.parse(JSON.parse(storedText));
  const result = await drugLookup.findRxcuis();
  if (result.status === 'unavailable') return {};
  await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(result.rxcuis));
  return result.rxcuis;
}

/** Leaves `rxcui` null when the ingredient is unknown or the lookup is unavailable. */
export async function fillRxcui(
  services: LookupServices,
  { id, genericName }: Pick<Medication, 'id' | 'genericName'>,
): Promise<void> {
  const ingredient = INGREDIENTS.find((candidate) => candidate === genericName);
  if (!ingredient) return;
  const rxcui = (await getRxcuiTable(services))[ingredient];
  if (rxcui) await updateRxcui(services.database, id, rxcui);
}
