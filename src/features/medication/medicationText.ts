import type { TFunction } from 'i18next';

import type { Medication } from '@/core/entities';
import { findProduct } from '@/core/medication/catalog';

export type NamedMedication = Pick<Medication, 'brand' | 'form'>;

/** The pill of a brand that is sold in both forms is named as a pill. */
export function getMedicationName(t: TFunction, { brand, form }: NamedMedication): string {
  const isAmbiguous = form === 'pill' && findProduct({ brand, form: 'injection' });
  return isAmbiguous ? t('medication.pillName', { brand }) : brand;
}

export function describeInterval(t: TFunction, intervalDays: number): string {
  return intervalDays === 1
    ? t('medication.daily')
    : t('medication.interval', { count: intervalDays });
}
