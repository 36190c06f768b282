import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormSheet } from '@/features/forms/FormSheet';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { BodyFields } from '@/features/profile/BodyFields';
import { useBodyForm } from '@/features/profile/bodyForm';
import { useProfile } from '@/features/profile/useProfile';

import { useSaveProfile } from './useSaveProfile';

export function BodySheet(): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const { schema, defaultValues } = useBodyForm(useProfile());
  const form = useSchemaForm(z.object({ body: schema }), { body: defaultValues });
  return (
    <FormSheet
      title={t('settings.profile')}
      form={form}
      saveLabel={t('common.save')}
      onSave={({ body }) => saveProfile(body)}
    >
      <FormProvider {...form}>
        <BodyFields />
      </FormProvider>
    </FormSheet>
  );
}
