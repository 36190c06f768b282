import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseWeekDay } from '@/core/insights/doseWeek';
import { Card } from '@/design/Card';
import type { Tone } from '@/design/colors';
import { useProfile } from '@/features/profile/useProfile';
import { useFormatters } from '@/i18n/useFormatters';

import { Caption, CardHeader } from './cardParts';
import { FigureTable, type FigureCell, type FigureRow } from './FigureTable';

export function DoseWeekCard({ days }: { days: DoseWeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormatters();
  const { proteinTargetG } = useProfile();
  const title = t('insights.doseWeek.title');

  if (days.every((day) => day.loggedDayCount === 0)) {
    return (
      <Card>
        <CardHeader
          title={title}
          subtitle={t('insights.doseWeek.empty')}
          icon={CalendarDays}
          tone="dose"
        />
      </Card>
    );
  }

  function buildCountCell(dayCount: number, totalDayCount: number, tone: Tone): FigureCell {
    if (totalDayCount === 0) return { text: null, bar: { ratio: 0, tone } };
    const figures = { value: formatNumber(dayCount), target: formatNumber(totalDayCount) };
    return {
      text: t('common.valueOfTarget', figures),
      bar: { ratio: dayCount / totalDayCount, tone },
    };
  }

  const rows = days.map(({ dayIndex, loggedDayCount, meanProteinG, ...counts }): FigureRow => ({
    key: String(dayIndex),
    title:
      dayIndex === 0
        ? t('insights.doseWeek.doseDay')
        : t('insights.doseWeek.daysAfter', { count: dayIndex }),
    cells: [
      buildCountCell(counts.symptomDayCount, loggedDayCount, 'symptom'),
      buildCountCell(counts.foodNoiseDayCount, loggedDayCount, 'dose'),
      {
        text: meanProteinG === null ? null : formatGrams(meanProteinG),
        bar: { ratio: (meanProteinG ?? 0) / proteinTargetG, tone: 'protein' },
      },
    ],
  }));

  return (
    <Card>
      <CardHeader title={title} subtitle={t('insights.doseWeek.subtitle')} />
      <FigureTable
        columns={[
          { header: t('insights.doseWeek.sinceDose'), flex: 1.2 },
          { header: t('shell.screens.symptoms'), flex: 1.25 },
          { header: t('symptoms.types.food_noise'), flex: 1.1 },
          { header: t('common.protein'), flex: 0.95 },
        ]}
        rows={rows}
      />
      <Caption>{t('insights.doseWeek.note')}</Caption>
    </Card>
  );
}
