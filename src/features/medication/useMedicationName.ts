import { useTranslation } from 'react-i18next';

import type { Medication } from '@/core/entities';
import { useFormatters } from '@/i18n/useFormatters';

import { getMedicationName, type NamedMedication } from './medicationText';

/** Returns a function that names a medication in the current language. */
export function useMedicationName(): (medication: NamedMedication) => string {
  const { t } = useTranslation();
  return (medication) => getMedicationName(t, medication);
}

/** Returns a function that gives a medication's name and current dose: "Zepbound · 7.5 mg". */
export function useMedicationSummary(): (medication: Medication) => string {
  const { t } = useTranslation();
  const { formatDose } = useFormatters();
  return (medication) =>
    t('doses.pair', {
      first: getMedicationName(t, medication),
      second: formatDose(medication.currentDoseMg),
    });
}
