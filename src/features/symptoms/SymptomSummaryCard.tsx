import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SymptomDayCount } from '@/db/repositories/symptomRepository';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';

import { SUMMARY_DAY_COUNT } from './useSymptoms';

const MAX_ROW_COUNT = 4;

export function SymptomSummaryCard({ dayCounts }: { dayCounts: SymptomDayCount[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('symptoms.summaryTitle')}
      </Text>
      {dayCounts.slice(0, MAX_ROW_COUNT).map(({ type, dayCount }) => {
        const label = t(`symptoms.types.${type}`);
        const valueText = t('symptoms.dayCount', { count: dayCount });
        return (
          <Column key={type} gap="xs">
            <Row aria-hidden justify="space-between">
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
              <Text variant="caption" weight="bold">
                {valueText}
              </Text>
            </Row>
            <ProgressBar
              tone="symptom"
              ratio={dayCount / SUMMARY_DAY_COUNT}
              label={label}
              valueText={valueText}
            />
          </Column>
        );
      })}
    </Card>
  );
}
