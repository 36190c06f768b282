import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import type { Victory } from '@/core/entities';
import { toTimestamp } from '@/core/localDate';
import { FormTextField, FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useServices } from '@/services/useServices';

import { useVictoryMutations } from './useVictories';

/** Adds a non-scale victory, or edits `victory`. */
export function VictorySheet({ victory }: { victory?: Victory }): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useVictoryMutations();
  const { notesSchema, timestampSchema } = useFieldSchemas();
  const form = useSchemaForm(
    z.object({ text: notesSchema.min(1, t('forms.required')), timestamp: timestampSchema }),
    {
      text: victory?.text ?? '',
      timestamp: victory
        ? { instant: victory.date, localDate: victory.localDate }
        : toTimestamp(clock.getNow()),
    },
  );
  return (
    <FormSheet
      title={t(victory ? 'achievements.victories.editTitle' : 'achievements.victories.add')}
      form={form}
      saveLabel={t('achievements.victories.save')}
      onSave={({ text, timestamp: { instant, localDate } }) =>
        saveEntry({ id: victory?.id ?? createId(), date: instant, localDate, text }, victory)
      }
      onDelete={victory && (() => deleteEntry(victory))}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('achievements.victories.label')}
        placeholder={t('achievements.victories.placeholder')}
        multiline
        style={styles.text}
      />
      <FormTimestampField control={form.control} name="timestamp" />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 96 } });
