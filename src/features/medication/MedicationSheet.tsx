import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Medication } from '@/core/entities';
import {
  hasSameIdentity,
  toMedicationChoice,
  type MedicationChoice,
} from '@/core/medication/medicationChoice';
import { Notice } from '@/design/Notice';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { FormSheet } from '@/features/forms/FormSheet';
import { LoadedSheet } from '@/features/overlays/LoadedSheet';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { applyMedicationChoice, undoMedicationChoice } from './applyMedicationChoice';
import { requireDoseSchedule, type DoseSchedule } from './loadDoseSchedule';
import { MedicationFields } from './MedicationFields';
import { toMedicationIdentity, useMedicationForm } from './medicationForm';
import { useMedicationName } from './useMedicationName';

function MedicationFormSheet({ medication, lastDose }: DoseSchedule): ReactElement {
  const { t } = useTranslation();
  const { formatDose } = useFormatters();
  const { createId } = useServices();
  const getMedicationName = useMedicationName();
  const runUndoableWrite = useUndoableWrite();
  const form = useMedicationForm(toMedicationChoice(medication));
  const identity = useWatch({ control: form.control, compute: toMedicationIdentity });
  const isSwitch = !hasSameIdentity(identity, medication);

  function saveChoice(choice: MedicationChoice): Promise<boolean> {
    let previousMedications: Medication[] = [];
    return runUndoableWrite({
      async write(database, today) {
        previousMedications = await applyMedicationChoice(database, choice, createId(), today);
      },
      undo: (database) => undoMedicationChoice(database, previousMedications),
      message: isSwitch
        ? t('medication.switched', { name: getMedicationName(choice) })
        : t('common.changesSaved'),
    });
  }

  return (
    <FormSheet
      title={t('medication.title')}
      form={form}
      saveLabel={t(isSwitch ? 'medication.switch' : 'common.save')}
      footnote={t('doses.careTeam')}
      onSave={saveChoice}
    >
      <MedicationFields form={form} isDoseHidden={lastDose !== null && !isSwitch} />
      {lastDose && (
        <Notice
          icon={Info}
          message={
            isSwitch
              ? t('medication.historyKept', { name: getMedicationName(medication) })
              : t('medication.doseFollowsLog', { dose: formatDose(lastDose.doseMg) })
          }
        />
      )}
    </FormSheet>
  );
}

/** Edits the current medication, or switches to another. */
export function MedicationSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedSheet title={t('medication.title')} load={requireDoseSchedule}>
      {(schedule) => <MedicationFormSheet {...schedule} />}
    </LoadedSheet>
  );
}
