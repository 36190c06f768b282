import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { Photo } from '@/core/entities';
import { FormNumberField, FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useWeightInput } from '@/features/weight/useWeightInput';
import { useFormatters } from '@/i18n/useFormatters';

import { usePhotoMutations } from './usePhotos';

/** Edits the date and the weight of `photo`. */
export function PhotoSheet({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { units, weightUnit } = useFormatters();
  const { formatText, createSchema } = useWeightInput(units);
  const { timestampSchema } = useFieldSchemas();
  const { editPhoto } = usePhotoMutations();
  const form = useSchemaForm(
    z.object({
      timestamp: timestampSchema,
      weightKg: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(createSchema(photo.weightKg ?? undefined).nullable()),
    }),
    {
      timestamp: { instant: photo.date, localDate: photo.localDate },
      weightKg: photo.weightKg === null ? '' : formatText(photo.weightKg),
    },
  );
  return (
    <FormSheet
      title={t('photos.editTitle')}
      form={form}
      saveLabel={t('common.save')}
      onSave={({ timestamp: { instant, localDate }, weightKg }) =>
        editPhoto({ ...photo, date: instant, localDate, weightKg }, photo)
      }
    >
      <FormTimestampField control={form.control} name="timestamp" />
      <FormNumberField
        control={form.control}
        name="weightKg"
        label={t('common.weight')}
        unit={weightUnit}
        hint={t('photos.weightHint')}
      />
    </FormSheet>
  );
}
