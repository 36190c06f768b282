import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/design/colors';
import { IconTile, type IconComponent } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function CardHeader({ title, subtitle, icon, tone }: CardHeaderProps): ReactElement {
  return (
    <Row>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" fills>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle && <Caption>{subtitle}</Caption>}
      </Column>
    </Row>
  );
}

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText">
      {children}
    </Text>
  );
}

interface DayCountBarProps {
  label: string;
  dayCount: number;
  totalDayCount: number;
  tone?: Tone;
}

export function DayCountBar({
  label,
  dayCount,
  totalDayCount,
  tone,
}: DayCountBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const valueText = t('insights.daysOfTotal', {
    value: formatNumber(dayCount),
    count: totalDayCount,
  });
  return (
    <Column gap="xs">
      <Row aria-hidden justify="space-between" gap="xs" wraps>
        <Caption>{label}</Caption>
        <Text variant="caption" weight="bold">
          {valueText}
        </Text>
      </Row>
      <ProgressBar
        ratio={dayCount / totalDayCount}
        tone={tone}
        label={label}
        valueText={valueText}
      />
    </Column>
  );
}
