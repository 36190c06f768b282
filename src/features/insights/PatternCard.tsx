import Brain from 'lucide-react-native/icons/brain';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOW_WATER_ML, type PatternKind } from '@/core/insights/candidates';
import { patternFiguresSchema, type PatternFigures } from '@/core/insights/insightFigures';
import type { MergedInsight } from '@/core/insights/mergeInsights';
import { Card } from '@/design/Card';
import type { Tone } from '@/design/colors';
import type { IconComponent } from '@/design/Icon';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Notice } from '@/design/Notice';
import { useFormatters } from '@/i18n/useFormatters';

import { Caption, CardHeader, DayCountBar } from './cardParts';
import { PATTERN_TITLE_KEYS } from './patternTitles';

interface KindStyle {
  icon: IconComponent;
  tone: Tone;
  isAboutDose: boolean;
}

const KIND_STYLES: Record<PatternKind, KindStyle> = {
  hydration: { icon: METRIC_ICONS.water, tone: 'water', isAboutDose: false },
  protein: { icon: METRIC_ICONS.meal, tone: 'protein', isAboutDose: false },
  symptom_dose: { icon: METRIC_ICONS.symptom, tone: 'symptom', isAboutDose: true },
  food_noise: { icon: Brain, tone: 'dose', isAboutDose: true },
};

interface PatternCardProps {
  insight: MergedInsight;
  kind: PatternKind;
}

export function PatternCard({ insight, kind }: PatternCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, isAboutDose } = KIND_STYLES[kind];
  const titleKey = insight.symptomType && PATTERN_TITLE_KEYS[kind][insight.symptomType];
  const figures = patternFiguresSchema.safeParse(insight.figures).data;
  const evidence = t('insights.evidence', { count: insight.evidenceDays });
  return (
    <Card>
      <CardHeader
        title={t(titleKey ?? 'insights.titles.placeholder')}
        icon={icon}
        tone={insight.isSupported ? tone : 'neutral'}
      />
      {!insight.isSupported && (
        <Notice tone="neutral" icon={History} message={t('insights.unsupported')} />
      )}
      {figures && <PatternRates kind={kind} figures={figures} />}
      <Caption>{isAboutDose ? `${evidence} ${t('coach.endings.medication')}` : evidence}</Caption>
    </Card>
  );
}

function PatternRates({
  kind,
  figures,
}: {
  kind: PatternKind;
  figures: PatternFigures;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGrams, formatVolume } = useFormatters();
  const { tone, isAboutDose } = KIND_STYLES[kind];
  const exposedLabels: Record<PatternKind, string> = {
    hydration: t('insights.afterDaysUnder', { amount: formatVolume(LOW_WATER_ML) }),
    protein: t('insights.afterDaysUnder', { amount: formatGrams(figures.lowProteinG) }),
    symptom_dose: t('insights.cycleStart'),
    food_noise: t('insights.cycleEnd'),
  };
  return (
    <>
      <DayCountBar
        label={exposedLabels[kind]}
        dayCount={figures.exposedSymptomDayCount}
        totalDayCount={figures.exposedDayCount}
        tone={tone}
      />
      <DayCountBar
        label={t(isAboutDose ? 'insights.otherDays' : 'insights.afterOtherDays')}
        dayCount={figures.otherSymptomDayCount}
        totalDayCount={figures.otherDayCount}
        tone="neutral"
      />
    </>
  );
}
