import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/core/entities';
import { isAtCalorieFloor } from '@/core/profile/targets';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

/** The calorie goal and the protein target, with the floor note when it applies. */
export function TargetSummary({
  profile,
}: {
  profile: Pick<Profile, 'sex' | 'calorieGoal' | 'proteinTargetG'>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatKcal, formatGrams } = useFormatters();
  const targets = [
    {
      label: t('profile.calorieGoal'),
      value: formatKcal(profile.calorieGoal),
      icon: Flame,
      tone: 'calories',
    },
    {
      label: t('profile.proteinTarget'),
      value: formatGrams(profile.proteinTargetG),
      icon: METRIC_ICONS.meal,
      tone: 'protein',
    },
  ] as const;
  return (
    <Column>
      <Row align="stretch" wraps>
        {targets.map(({ label, value, icon, tone }) => (
          <Card key={tone} accessible style={styles.target}>
            <IconTile icon={icon} tone={tone} size={38} />
            <Column gap="none">
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
              <Text variant="title">{value}</Text>
            </Column>
          </Card>
        ))}
      </Row>
      {isAtCalorieFloor(profile) && (
        <Notice
          icon={ShieldCheck}
          message={t('profile.floorNote', { floor: formatKcal(profile.calorieGoal) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ target: { flexGrow: 1, minWidth: '45%' } });
