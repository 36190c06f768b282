import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Card } from '@/design/Card';
import type { Option } from '@/design/OptionList';
import { FormOptionField } from '@/features/forms/fields';
import { useFieldSchemas } from '@/features/forms/useFieldSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { MedicationFields } from '@/features/medication/MedicationFields';
import { useMedicationForm } from '@/features/medication/medicationForm';
import { BodyFields } from '@/features/profile/BodyFields';
import { useBodyForm } from '@/features/profile/bodyForm';
import { DisclaimerPoints } from '@/features/profile/DisclaimerPoints';
import { useWeightInput } from '@/features/weight/useWeightInput';
import { WeightField } from '@/features/weight/WeightField';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import type { StepProps } from './answers';
import { StepLayout, type StepName } from './StepLayout';

export function DisclaimerStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  return (
    <StepLayout
      name="disclaimer"
      continueLabel={t('onboarding.accept')}
      onContinue={() => onContinue({ disclaimerAcceptedAt: clock.getNow().toISOString() })}
    >
      <DisclaimerPoints />
    </StepLayout>
  );
}

interface ChoiceStepProps<Value> {
  name: StepName;
  options: readonly Option<Value>[];
  initialValue: Value | undefined;
  onContinue(value: Value): void;
}

export function ChoiceStep<Value extends string>({
  name,
  options,
  initialValue,
  onContinue,
}: ChoiceStepProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { createChoiceSchema } = useFieldSchemas();
  const form = useSchemaForm(
    z.object({ value: createChoiceSchema<string>(options.map(({ value }) => value)) }),
    { value: initialValue },
  );
  return (
    <StepLayout
      name={name}
      onContinue={form.handleSubmit(({ value }) => onContinue(value as Value))}
    >
      <FormOptionField
        control={form.control}
        name="value"
        label={t(`onboarding.steps.${name}.title`)}
        options={options}
      />
    </StepLayout>
  );
}

export function BodyStep({ answers, onContinue }: StepProps): ReactElement {
  const { schema, defaultValues } = useBodyForm(answers.body);
  const form = useSchemaForm(z.object({ body: schema }), { body: defaultValues });
  return (
    <StepLayout name="body" onContinue={form.handleSubmit(onContinue)}>
      <Card>
        <FormProvider {...form}>
          <BodyFields />
        </FormProvider>
      </Card>
    </StepLayout>
  );
}

export function WeightStep({
  name,
  answers,
  onContinue,
}: StepProps & { name: 'weight' | 'goal' }): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { createSchema, formatText } = useWeightInput(units);
  const answerName = name === 'goal' ? 'goalWeightKg' : 'weightKg';
  const initialKg = answers[answerName];
  const form = useSchemaForm(z.object({ weightKg: createSchema(initialKg) }), {
    weightKg: initialKg === undefined ? '' : formatText(initialKg),
  });
  return (
    <StepLayout
      name={name}
      onContinue={form.handleSubmit(({ weightKg }) => onContinue({ [answerName]: weightKg }))}
    >
      <Card>
        <WeightField
          control={form.control}
          name="weightKg"
          label={t(name === 'goal' ? 'profile.goalWeight' : 'common.weight')}
          units={units}
          fallbackKg={answers.weightKg}
        />
      </Card>
    </StepLayout>
  );
}

export function MedicationStep({ answers, onContinue }: StepProps): ReactElement {
  const form = useMedicationForm(answers.medication);
  return (
    <StepLayout
      name="medication"
      onContinue={form.handleSubmit((medication) => onContinue({ medication }))}
    >
      <Card>
        <MedicationFields form={form} />
      </Card>
    </StepLayout>
  );
}
