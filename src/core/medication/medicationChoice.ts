import type { Medication } from '../entities';
import type { LocalDate } from '../localDate';
import { findProduct } from './catalog';

export type MedicationIdentity = Pick<Medication, 'brand' | 'form' | 'genericName'>;

/** What the user enters when setting up or switching a medication. */
export interface MedicationChoice extends MedicationIdentity {
  doseMg: number;
  intervalDays: number;
}

export function createMedication(
  { doseMg, ...choice }: MedicationChoice,
  id: string,
  today: LocalDate,
): Medication {
  return {
    ...choice,
    id,
    rxcui: null,
    initialDoseMg: doseMg,
    currentDoseMg: doseMg,
    startedAt: today,
    isCurrent: true,
  };
}

export function toMedicationChoice(medication: Medication): MedicationChoice {
  const { brand, form, genericName, currentDoseMg, intervalDays } = medication;
  return { brand, form, genericName, doseMg: currentDoseMg, intervalDays };
}

/** Outside the catalog, a known ingredient identifies the medication, so its name can be edited. */
export function hasSameIdentity(first: MedicationIdentity, second: MedicationIdentity): boolean {
  if (first.form !== second.form) return false;
  if (findProduct(first) || findProduct(second)) return first.brand === second.brand;
  if (first.genericName !== second.genericName) return false;
  return first.genericName !== '' || first.brand === second.brand;
}
