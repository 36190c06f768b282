import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormSheet } from '@/features/forms/FormSheet';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useProfile } from '@/features/profile/useProfile';
import { useWeightInput } from '@/features/weight/useWeightInput';
import { WeightField } from '@/features/weight/WeightField';

import { useSaveProfile } from './useSaveProfile';

export function GoalSheet(): ReactElement {
  const { t } = useTranslation();
  const { units, goalWeightKg } = useProfile();
  const saveProfile = useSaveProfile();
  const { createSchema, formatText } = useWeightInput(units);
  const form = useSchemaForm(z.object({ goalWeightKg: createSchema(goalWeightKg) }), {
    goalWeightKg: formatText(goalWeightKg),
  });
  return (
    <FormSheet
      title={t('profile.goalWeight')}
      form={form}
      saveLabel={t('common.save')}
      onSave={saveProfile}
    >
      <WeightField
        control={form.control}
        name="goalWeightKg"
        label={t('profile.goalWeight')}
        isLabelHidden
        units={units}
        fallbackKg={goalWeightKg}
      />
    </FormSheet>
  );
}
