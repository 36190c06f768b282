import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { SEVERITY_LEVELS, SYMPTOM_TYPES, type SymptomEntry } from '@/core/entities';
import { toTimestamp } from '@/core/localDate';
import { needsCarePrompt } from '@/core/symptoms/carePrompt';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { FormChipField, FormNotesField, FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { CareNotice } from './CareNotice';
import { getSeverityName } from './severity';
import { useSymptomMutations } from './useSymptoms';

/** Adds a symptom, or edits `entry`. */
export function SymptomSheet({ entry }: { entry?: SymptomEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useSymptomMutations();
  const { createChoiceSchema, timestampSchema, notesSchema } = useFieldSchemas();
  const form = useSchemaForm(
    z.object({
      type: createChoiceSchema(SYMPTOM_TYPES),
      severity: createChoiceSchema<number>(SEVERITY_LEVELS),
      timestamp: timestampSchema,
      notes: notesSchema,
    }),
    {
      type: entry?.type,
      severity: entry?.severity,
      timestamp: entry
        ? { instant: entry.at, localDate: entry.localDate }
        : toTimestamp(clock.getNow()),
      notes: entry?.notes ?? '',
    },
  );
  const { control } = form;
  const [type, severity] = useWatch({ control, name: ['type', 'severity'] });

  return (
    <FormSheet
      title={t(entry ? 'symptoms.editTitle' : 'symptoms.add')}
      form={form}
      saveLabel={t('symptoms.save')}
      onSave={({ timestamp, ...values }) =>
        saveEntry(
          {
            id: entry?.id ?? createId(),
            at: timestamp.instant,
            localDate: timestamp.localDate,
            ...values,
          },
          entry,
        )
      }
      onDelete={entry && (() => deleteEntry(entry))}
    >
      <FormChipField
        control={control}
        name="type"
        label={t('symptoms.typeLabel')}
        options={SYMPTOM_TYPES.map((value) => ({ value, label: t(`symptoms.types.${value}`) }))}
      />
      {type === 'food_noise' && (
        <Text variant="caption" color="secondaryText">
          {t('symptoms.foodNoiseHint')}
        </Text>
      )}
      <Column gap="xs">
        <FormChipField
          control={control}
          name="severity"
          label={t('symptoms.severityLabel')}
          tone="symptom"
          fills
          options={SEVERITY_LEVELS.map((value) => ({
            value,
            label: formatNumber(value),
            accessibilityLabel: t('symptoms.severityValue', {
              level: formatNumber(value),
              name: getSeverityName(t, value),
            }),
          }))}
        />
        <Row aria-hidden justify="space-between">
          <Text variant="caption" color="secondaryText">
            {t('symptoms.severities.1')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('symptoms.severities.5')}
          </Text>
        </Row>
      </Column>
      {type && severity !== undefined && needsCarePrompt({ type, severity }) && <CareNotice />}
      <FormTimestampField control={control} name="timestamp" />
      <FormNotesField control={control} name="notes" />
    </FormSheet>
  );
}
