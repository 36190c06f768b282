import type { UseQueryResult } from '@tanstack/react-query';

import type { Medication } from '@/core/entities';
import { getCurrentMedication, listMedications } from '@/db/repositories/medicationRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';

import { loadDoseSchedule, type DoseSchedule } from './loadDoseSchedule';

export function useCurrentMedicationQuery(): UseQueryResult<Medication | null> {
  return useDatabaseQuery({
    key: ['currentMedication'],
    tables: ['medications'],
    load: getCurrentMedication,
  });
}

export function useMedicationsQuery(): UseQueryResult<Medication[]> {
  return useDatabaseQuery({ key: ['medications'], tables: ['medications'], load: listMedications });
}

export function useDoseScheduleQuery(): UseQueryResult<DoseSchedule | null> {
  return useDatabaseQuery({
    key: ['doseSchedule'],
    tables: ['medications', 'doses'],
    load: loadDoseSchedule,
  });
}
