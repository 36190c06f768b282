import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { doseEntrySchema, type DoseEntry } from '@/core/entities';
import { toTimestamp } from '@/core/localDate';
import { findProduct } from '@/core/medication/catalog';
import { Column } from '@/design/layout';
import { FormNotesField, FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { DoseField } from '@/features/medication/DoseField';
import { useDoseSchema } from '@/features/medication/useDoseSchema';
import { useMedicationName } from '@/features/medication/useMedicationName';
import { LoadedSheet } from '@/features/overlays/LoadedSheet';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { loadDoseFormData, type DoseFormData } from './loadDoseData';
import { SitePicker } from './SitePicker';
import { useDoseMutations } from './useDoses';
import { useSaveDose } from './useSaveDose';

interface DoseSheetProps {
  entry?: DoseEntry;
}

function DoseFormSheet({
  entry,
  medication,
  rotation,
}: DoseSheetProps & DoseFormData): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const { clock, createId } = useServices();
  const getMedicationName = useMedicationName();
  const saveDose = useSaveDose(medication);
  const { deleteEntry } = useDoseMutations();
  const { timestampSchema, notesSchema } = useFieldSchemas();
  const createDoseSchema = useDoseSchema();
  const isInjection = medication.form === 'injection';
  const newSite = isInjection ? rotation.suggestedSite : null;
  const form = useSchemaForm(
    z.object({
      doseMg: createDoseSchema(medication),
      site: doseEntrySchema.shape.site,
      timestamp: timestampSchema,
      notes: notesSchema,
    }),
    {
      doseMg: formatInputNumber(entry?.doseMg ?? medication.currentDoseMg),
      site: entry ? entry.site : newSite,
      timestamp: entry
        ? { instant: entry.takenAt, localDate: entry.localDate }
        : toTimestamp(clock.getNow()),
      notes: entry?.notes ?? '',
    },
  );
  const { control } = form;
  const { field: siteField } = useController({ control, name: 'site' });

  return (
    <FormSheet
      title={t(entry ? 'doses.editTitle' : 'doses.addTitle', {
        name: getMedicationName(medication),
      })}
      form={form}
      saveLabel={t(isInjection || entry ? 'doses.save' : 'doses.pillTaken')}
      footnote={t('doses.careTeam')}
      onSave={({ timestamp, ...values }) =>
        saveDose(
          {
            id: entry?.id ?? createId(),
            medicationId: medication.id,
            takenAt: timestamp.instant,
            localDate: timestamp.localDate,
            ...values,
          },
          entry,
        )
      }
      onDelete={entry && (() => deleteEntry(entry))}
    >
      <DoseField
        control={control}
        name="doseMg"
        strengthsMg={findProduct(medication)?.strengthsMg ?? []}
      />
      {isInjection && (
        <SitePicker rotation={rotation} value={siteField.value} onChange={siteField.onChange} />
      )}
      <Column gap="xs">
        <FormTimestampField control={control} name="timestamp" />
        <FormNotesField control={control} name="notes" />
      </Column>
    </FormSheet>
  );
}

/** Adds a dose of the current medication, prefilled with the usual one, or edits `entry`. */
export function DoseSheet({ entry }: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedSheet title={t('common.dose')} load={(database) => loadDoseFormData(database, entry)}>
      {(data) => <DoseFormSheet entry={entry} {...data} />}
    </LoadedSheet>
  );
}
