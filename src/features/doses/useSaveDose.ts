import { useTranslation } from 'react-i18next';

import type { DoseWarning } from '@/core/doses/doseWarnings';
import type { DoseEntry, Medication } from '@/core/entities';
import { useWrite } from '@/features/data/useWrite';
import { useMedicationName } from '@/features/medication/useMedicationName';
import { useConfirmation, type ConfirmationOptions } from '@/features/overlays/useConfirmation';
import { useFormatters } from '@/i18n/useFormatters';

import { loadDoseWarnings } from './loadDoseData';
import { useDoseMutations } from './useDoses';

type SaveDose = (entry: DoseEntry, previousEntry?: DoseEntry) => Promise<boolean>;

/** Returns a function that saves a dose of `medication` once each of its warnings is confirmed. */
export function useSaveDose(medication: Medication): SaveDose {
  const { t } = useTranslation();
  const { formatDose, formatDayAndTime } = useFormatters();
  const getMedicationName = useMedicationName();
  const requestConfirmation = useConfirmation();
  const runWrite = useWrite();
  const { saveEntry } = useDoseMutations();

  function describeWarning(warning: DoseWarning, entry: DoseEntry): ConfirmationOptions {
    const labels = { confirmLabel: t('doses.warnings.confirm'), cancelLabel: t('common.back') };
    if (warning.kind === 'aboveLabel') {
      return {
        ...labels,
        title: t('doses.warnings.aboveLabelTitle', { dose: formatDose(entry.doseMg) }),
        message: t('doses.warnings.aboveLabelMessage', {
          name: getMedicationName(medication),
          dose: formatDose(warning.largestStrengthMg),
        }),
      };
    }
    const { doseMg, takenAt, localDate } = warning.otherDose;
    return {
      ...labels,
      title: t('doses.warnings.tooSoonTitle'),
      message: t('doses.warnings.tooSoonMessage', {
        dose: formatDose(doseMg),
        time: formatDayAndTime({ instant: takenAt, localDate }),
      }),
    };
  }

  return async (entry, previousEntry) => {
    const warnings: DoseWarning[] = [];
    // A failure of this check fails the save, so it is reported as a failed write.
    const isChecked = await runWrite(async (database) =>
      warnings.push(...(await loadDoseWarnings(database, entry, medication))),
    );
    if (!isChecked) return false;
    for (const warning of warnings) {
      if (!(await requestConfirmation(describeWarning(warning, entry)))) return false;
    }
    return saveEntry(entry, previousEntry);
  };
}
