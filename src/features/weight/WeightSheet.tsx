import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { WeightEntry } from '@/core/entities';
import { toTimestamp } from '@/core/localDate';
import { FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { useWeightInput } from './useWeightInput';
import { useLatestWeightQuery, useWeightMutations } from './useWeights';
import { WeightField } from './WeightField';

interface WeightFormProps {
  entry: WeightEntry | undefined;
  /** The newest weigh-in, with which a new one starts. */
  latestKg: number | undefined;
}

/** Adds a weigh-in, or edits `entry`. */
export function WeightSheet({ entry }: { entry?: WeightEntry }): ReactElement | null {
  const { data: latestEntry, isPending } = useLatestWeightQuery();
  // The form reads its default values once, so it waits for them.
  if (isPending) return null;
  return <WeightForm entry={entry} latestKg={latestEntry?.weightKg} />;
}

function WeightForm({ entry, latestKg }: WeightFormProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatWeight, formatWeightChange } = useFormatters();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useWeightMutations();
  const { timestampSchema } = useFieldSchemas();
  const { createSchema, formatText } = useWeightInput(units);
  const [initialKg] = useState(entry?.weightKg ?? latestKg);
  const weightSchema = createSchema(entry?.weightKg);
  const form = useSchemaForm(z.object({ weightKg: weightSchema, timestamp: timestampSchema }), {
    weightKg: initialKg === undefined ? '' : formatText(initialKg),
    timestamp: entry
      ? { instant: entry.date, localDate: entry.localDate }
      : toTimestamp(clock.getNow()),
  });
  const { control, setFocus } = form;
  const typedKg = weightSchema.safeParse(useWatch({ control, name: 'weightKg' })).data;

  // iOS applies `selectTextOnFocus` to a call of `focus`, but not to `autoFocus`.
  useEffect(() => {
    if (!entry) setFocus('weightKg');
  }, [entry, setFocus]);

  function getHint(): string | undefined {
    if (entry || initialKg === undefined) return undefined;
    if (typedKg === undefined || formatText(typedKg) === formatText(initialKg)) {
      return t('weight.lastWeighIn', { weight: formatWeight(initialKg) });
    }
    return t('weight.changeSinceLast', { change: formatWeightChange(typedKg - initialKg) });
  }

  return (
    <FormSheet
      title={t(entry ? 'weight.editTitle' : 'weight.add')}
      form={form}
      saveLabel={t('weight.save')}
      onSave={({ weightKg, timestamp: { instant, localDate } }) => {
        const identity = entry ?? { id: createId(), source: 'manual', externalId: null };
        return saveEntry({ ...identity, date: instant, localDate, weightKg }, entry);
      }}
      onDelete={entry && (() => deleteEntry(entry))}
    >
      <WeightField
        control={control}
        name="weightKg"
        label={t('common.weight')}
        hint={getHint()}
        units={units}
        fallbackKg={initialKg}
      />
      <FormTimestampField control={control} name="timestamp" />
    </FormSheet>
  );
}
