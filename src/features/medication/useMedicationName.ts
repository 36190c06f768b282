import { useTranslation } from 'react-i18next';

import { getMedicationName, type NamedMedication } from './medicationText';

/** Returns a function that names a medication in the current language. */
export function useMedicationName(): (medication: NamedMedication) => string {
  const { t } = useTranslation();
  return (medication) => getMedicationName(t, medication);
}
