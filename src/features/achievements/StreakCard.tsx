import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/design/Card';
import { Icon, IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import type { Achievements } from './loadAchievements';

function DayMark({ localDate, isLogged }: Achievements['recentDays'][number]): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDay } = useFormatters();
  const label = t(isLogged ? 'achievements.dayLogged' : 'achievements.dayEmpty', {
    day: formatDay(localDate),
  });
  return (
    <Column accessible role="img" aria-label={label} gap="xs" align="center">
      <View style={[styles.mark, isLogged && styles.loggedMark]}>
        {isLogged && <Icon icon={Check} color="calories" size={18} />}
      </View>
      <Text variant="caption" color="secondaryText">
        {formatDate(localDate, 'weekdayNarrow')}
      </Text>
    </Column>
  );
}

export function StreakCard({ achievements }: { achievements: Achievements }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentStreakDayCount, bestStreakDayCount, recentDays } = achievements;
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Row style={styles.current}>
          <IconTile icon={Flame} tone="calories" size={56} />
          <Column accessible gap="none" style={styles.current}>
            <Text variant="caption" color="secondaryText">
              {t('achievements.currentStreak')}
            </Text>
            <Text variant="figure">{t('achievements.days', { count: currentStreakDayCount })}</Text>
          </Column>
        </Row>
        <Column accessible gap="none">
          <Text variant="caption" color="secondaryText">
            {t('achievements.bestStreak')}
          </Text>
          <Text variant="heading">{t('achievements.days', { count: bestStreakDayCount })}</Text>
        </Column>
      </Row>
      <Row gap="none" justify="space-between">
        {recentDays.map((day) => (
          <DayMark key={day.localDate} {...day} />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText">
        {t(recentDays.at(-1)?.isLogged ? 'achievements.streakKept' : 'achievements.streakHint')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  current: { flexShrink: 1 },
  mark: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  loggedMark: { borderColor: colors.tints.calories, backgroundColor: colors.tints.calories },
}));
