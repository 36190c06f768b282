import { useEffect } from 'react';

import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { fillRxcui } from './fillRxcui';
import { useCurrentMedicationQuery } from './useMedications';

/** Fills the current medication's `rxcui` in the background. A failure is retried on each launch. */
export function DrugLookupSync(): null {
  const services = useServices();
  const { id, genericName, rxcui } = useCurrentMedicationQuery().data ?? {};

  useEffect(() => {
    if (id && genericName && !rxcui) fillRxcui(services, { id, genericName }).catch(logError);
  }, [services, id, genericName, rxcui]);

  return null;
}
