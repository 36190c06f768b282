import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { WeightEntry } from '@/core/entities';
import { toTimestamp } from '@/core/localDate';
import { getLatestWeight } from '@/db/repositories/weightRepository';
import { FormTimestampField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { LoadedSheet } from '@/features/overlays/LoadedSheet';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { useWeightInput } from './useWeightInput';
import { useWeightMutations } from './useWeights';
import { WeightField } from './WeightField';

interface WeightFormProps {
  entry?: WeightEntry;
  /** The weight of `entry`, or else that of the newest weigh-in. */
  initialKg: number | undefined;
}

/** Adds a weigh-in, or edits `entry`. */
export function WeightSheet({ entry }: { entry?: WeightEntry }): ReactElement {
  const { t } = useTranslation();
  if (entry) return <WeightForm entry={entry} initialKg={entry.weightKg} />;
  return (
    <LoadedSheet title={t('weight.add')} load={getLatestWeight}>
      {(latestEntry) => <WeightForm initialKg={latestEntry?.weightKg} />}
    </LoadedSheet>
  );
}

function WeightForm({ entry, initialKg }: WeightFormProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatWeight, formatWeightChange } = useFormatters();
  const { clock, createId } = useServices();
  const { saveEntry, deleteEntry } = useWeightMutations();
  const { timestampSchema } = useFieldSchemas();
  const { createSchema, formatText } = useWeightInput(units);
  const weightSchema = createSchema(entry?.weightKg);
  const form = useSchemaForm(z.object({ weightKg: weightSchema, timestamp: timestampSchema }), {
    weightKg: initialKg === undefined ? '' : formatText(initialKg),
    timestamp: entry
      ? { instant: entry.date, localDate: entry.localDate }
      : toTimestamp(clock.getNow()),
  });
  const { control } = form;
  const typedKg = weightSchema.safeParse(useWatch({ control, name: 'weightKg' })).data;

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
      initialFocusName={entry ? undefined : 'weightKg'}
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
