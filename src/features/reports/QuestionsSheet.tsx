import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { updateProfile } from '@/db/repositories/profileRepository';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { FormTextField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useProfile } from '@/features/profile/useProfile';

export function QuestionsSheet(): ReactElement {
  const { t } = useTranslation();
  const { visitQuestions } = useProfile();
  const { notesSchema } = useFieldSchemas();
  const runUndoableWrite = useUndoableWrite();
  const form = useSchemaForm(z.object({ visitQuestions: notesSchema }), { visitQuestions });
  return (
    <FormSheet
      title={t('reports.visit.questions')}
      form={form}
      saveLabel={t('common.save')}
      onSave={(changes) =>
        runUndoableWrite({
          write: (database, today) => updateProfile(database, changes, today),
          undo: (database, today) => updateProfile(database, { visitQuestions }, today),
          message: t('common.changesSaved'),
        })
      }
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
