import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { FormTextField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useProfile } from '@/features/profile/useProfile';
import { useSaveProfile } from '@/features/settings/useSaveProfile';

export function QuestionsSheet(): ReactElement {
  const { t } = useTranslation();
  const { visitQuestions } = useProfile();
  const { notesSchema } = useFieldSchemas();
  const saveProfile = useSaveProfile();
  const form = useSchemaForm(z.object({ visitQuestions: notesSchema }), { visitQuestions });
  return (
    <FormSheet
      title={t('reports.visit.questions')}
      form={form}
      saveLabel={t('common.save')}
      onSave={saveProfile}
    >
      <FormTextField
        control={form.control}
        name="visitQuestions"
        label={t('reports.visit.questions')}
        hint={t('reports.visit.questionsHint')}
        isLabelHidden
        multiline
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 140 } });
