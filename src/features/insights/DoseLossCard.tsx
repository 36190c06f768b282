import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseLevel } from '@/core/insights/doseVersusLoss';
import { Card } from '@/design/Card';
import { useMedicationName } from '@/features/medication/useMedicationName';
import { useFormatters } from '@/i18n/useFormatters';

import { Caption, CardHeader } from './cardParts';
import { DoseLossChart } from './DoseLossChart';
import { FigureTable, type FigureRow } from './FigureTable';
import type { DoseLevelsData } from './loadInsights';

export function DoseLossCard({ levels, latestLevelKey }: DoseLevelsData): ReactElement {
  const { t } = useTranslation();
  const { formatDose, formatNumber, formatWeightChangeValue, formatWeightValue, weightUnit } =
    useFormatters();
  const getMedicationName = useMedicationName();
  const title = t('insights.doseLoss.title');

  if (levels.length === 0) {
    return (
      <Card>
        <CardHeader
          title={title}
          subtitle={t('insights.doseLoss.empty')}
          icon={ChartColumn}
          tone="dose"
        />
      </Card>
    );
  }

  const productNames = new Set(levels.map((level) => getMedicationName(level.medication)));
  const getProductName = (level: DoseLevel): string[] =>
    productNames.size > 1 ? [getMedicationName(level.medication)] : [];

  function buildRow(level: DoseLevel): FigureRow {
    const { key, doseMg, periodCount, dayCount, startKg, endKg, kgPerWeek } = level;
    const periods =
      periodCount > 1 ? [t('insights.doseLoss.periodCount', { count: periodCount })] : [];
    return {
      key,
      title: formatDose(doseMg),
      details: [...getProductName(level), ...periods],
      cells: [
        { text: formatNumber(dayCount) },
        { text: startKg === null ? null : formatWeightValue(startKg) },
        { text: endKg === null ? null : formatWeightValue(endKg) },
        { text: kgPerWeek === null ? null : formatWeightChangeValue(kgPerWeek), isBold: true },
      ],
    };
  }

  const bars = levels.flatMap((level) => {
    const { key, doseMg, kgPerWeek } = level;
    const label = [formatDose(doseMg), ...getProductName(level)].join('\n');
    return kgPerWeek === null
      ? []
      : { key, label, kgPerWeek, isHighlighted: key === latestLevelKey };
  });
  const notes = [
    bars.some((bar) => bar.kgPerWeek > 0) && t('insights.doseLoss.gainNote'),
    bars.length < levels.length && t('insights.doseLoss.missingNote'),
    levels.some((level) => level.periodCount > 1) && t('insights.doseLoss.repeatNote'),
    t('insights.doseLoss.note'),
  ];

  return (
    <Card testID="dose-loss">
      <CardHeader title={title} subtitle={t('insights.doseLoss.subtitle', { unit: weightUnit })} />
      {bars.length > 0 && <DoseLossChart bars={bars} />}
      <FigureTable
        columns={[
          { header: t('common.dose'), flex: 1.4 },
          { header: t('insights.doseLoss.days'), flex: 0.8 },
          { header: t('insights.doseLoss.start'), flex: 1 },
          { header: t('insights.doseLoss.end'), flex: 1 },
          { header: t('insights.doseLoss.perWeek', { unit: weightUnit }), flex: 1.4 },
        ]}
        rows={levels.map(buildRow)}
      />
      <Caption>{notes.filter(Boolean).join(' ')}</Caption>
    </Card>
  );
}
