import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { spacing } from '@/design/tokens';
import { useBackButton } from '@/features/overlays/useBackButton';
import { useProfileOptions } from '@/features/profile/useProfileOptions';
import { createFormatters } from '@/i18n/formatters';
import { FormattersContext, useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import type { Answers, StepProps } from './answers';
import { STEP_NAMES, type StepName } from './StepLayout';
import { BodyStep, ChoiceStep, DisclaimerStep, MedicationStep, WeightStep } from './steps';
import { SummaryStep } from './SummaryStep';
import { WelcomePage } from './WelcomePage';

const WELCOME_INDEX = -1;

function Step({ name, ...stepProps }: StepProps & { name: StepName }): ReactElement {
  const { answers, onContinue } = stepProps;
  const options = useProfileOptions();
  switch (name) {
    case 'disclaimer':
      return <DisclaimerStep {...stepProps} />;
    case 'units':
    case 'activity':
    case 'program':
      return (
        <ChoiceStep<string>
          name={name}
          options={options[name]}
          initialValue={answers[name]}
          onContinue={(value) => onContinue({ [name]: value })}
        />
      );
    case 'body':
      return <BodyStep {...stepProps} />;
    case 'weight':
    case 'goal':
      return <WeightStep name={name} {...stepProps} />;
    case 'medication':
      return <MedicationStep {...stepProps} />;
    case 'summary':
      // The summary is reached only through every other step.
      return <SummaryStep answers={answers as Answers} />;
  }
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const formatters = useFormatters();
  const { locale } = useServices();
  const defaultUnits = locale.getPhoneLocale().regionCode === 'US' ? 'lb' : 'kg';
  const [answers, setAnswers] = useState<Partial<Answers>>({
    units: defaultUnits,
    program: 'moderate',
  });
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const [visitedStepCount, setVisitedStepCount] = useState(0);
  const units = answers.units ?? defaultUnits;

  function openStep(index: number): void {
    Keyboard.dismiss();
    setStepIndex(index);
    setVisitedStepCount(Math.max(visitedStepCount, index + 1));
  }
  useBackButton(() => openStep(stepIndex - 1), stepIndex > WELCOME_INDEX);

  if (stepIndex === WELCOME_INDEX) return <WelcomePage onStart={() => openStep(0)} />;
  return (
    <FormattersContext value={createFormatters(t, { ...formatters, units })}>
      <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          isDirectional
          onPress={() => openStep(stepIndex - 1)}
        />
        <Column fills>
          <ProgressBar
            ratio={(stepIndex + 1) / STEP_NAMES.length}
            label={t('onboarding.progress', { step: stepIndex + 1, total: STEP_NAMES.length })}
          />
        </Column>
      </Row>
      {/* A hidden step keeps its typed text, until a change of units formats it again. */}
      {STEP_NAMES.slice(0, visitedStepCount).map((name, index) => (
        <View
          key={`${name}-${units}`}
          style={index === stepIndex ? styles.step : styles.hiddenStep}
        >
          <Step
            name={name}
            answers={answers}
            onContinue={(stepAnswers) => {
              setAnswers({ ...answers, ...stepAnswers });
              openStep(index + 1);
            }}
          />
        </View>
      ))}
    </FormattersContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: 10, paddingEnd: spacing.xl },
  step: { flex: 1 },
  hiddenStep: { display: 'none' },
});
