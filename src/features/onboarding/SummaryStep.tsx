import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveInitialRecords } from '@/db/repositories/onboardingRepository';
import { Tully } from '@/design/coach/Tully';
import { Column } from '@/design/layout';
import { useToday } from '@/features/data/clock';
import { usePreferences } from '@/features/data/usePreferences';
import { useWrite } from '@/features/data/useWrite';
import { TargetSummary } from '@/features/profile/TargetSummary';
import { useServices } from '@/services/useServices';

import { calculateTargets, createInitialRecords, type Answers } from './answers';
import { StepLayout } from './StepLayout';

/** Once the profile is stored, the root layout replaces onboarding with Today. */
export function SummaryStep({ answers }: { answers: Answers }): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { onboardingLanguage: language } = usePreferences();
  const today = useToday();
  const runWrite = useWrite();
  const isSavingOrSaved = useRef(false);

  async function finishOnboarding(): Promise<void> {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    const records = createInitialRecords(answers, { language, now: clock.getNow(), createId });
    isSavingOrSaved.current = await runWrite((database) => saveInitialRecords(database, records));
  }

  return (
    <StepLayout
      name="summary"
      continueLabel={t('onboarding.finish')}
      onContinue={finishOnboarding}
      artwork={
        <Column align="center">
          <Tully mood="celebrating" width={168} />
        </Column>
      }
    >
      <TargetSummary profile={{ sex: answers.body.sex, ...calculateTargets(answers, today) }} />
    </StepLayout>
  );
}
