import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { WaterEntry } from '@/core/entities';
import { LIMITS } from '@/core/limits';
import { toTimestampOnDate, type LocalDate } from '@/core/localDate';
import { convertMlToUnits, convertUnitsToMl } from '@/core/units';
import { FormNumberField, FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { useWaterMutations } from './useWater';

/** Enough for a value in fl oz to convert back to the same whole mL. */
const INPUT_DECIMAL_COUNT = 2;

/** Adds any amount on `localDate`, or edits `entry`. */
export function WaterEntrySheet({
  localDate,
  entry,
}: {
  localDate: LocalDate;
  entry?: WaterEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { units, volumeUnit, formatInputNumber, formatNumber } = useFormatters();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useWaterMutations();
  const { createNumberSchema, timestampSchema } = useFieldSchemas();
  const form = useSchemaForm(
    z.object({
      ml: createNumberSchema({
        range: LIMITS.waterMl,
        allowsGrouping: units === 'kg',
        toStoredValue: (volume) => convertUnitsToMl(volume, units),
        formatLimit: (ml) => formatNumber(convertMlToUnits(ml, units), INPUT_DECIMAL_COUNT),
      }),
      timestamp: timestampSchema,
    }),
    {
      ml: entry ? formatInputNumber(convertMlToUnits(entry.ml, units), INPUT_DECIMAL_COUNT) : '',
      timestamp: entry
        ? { instant: entry.date, localDate: entry.localDate }
        : toTimestampOnDate(localDate, clock.getNow()),
    },
  );
  return (
    <FormSheet
      title={t(entry ? 'water.editTitle' : 'water.addTitle')}
      form={form}
      initialFocusName={entry ? undefined : 'ml'}
      saveLabel={t('common.save')}
      onSave={({ ml, timestamp }) =>
        saveEntry(
          {
            id: entry?.id ?? createId(),
            date: timestamp.instant,
            localDate: timestamp.localDate,
            ml,
          },
          entry,
        )
      }
      onDelete={entry && (() => deleteEntry(entry))}
    >
      <FormNumberField
        control={form.control}
        name="ml"
        label={t('water.amount')}
        unit={volumeUnit}
      />
      <FormTimestampField control={form.control} name="timestamp" />
    </FormSheet>
  );
}
