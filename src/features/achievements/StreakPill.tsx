import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TULLY_COLORS } from '@/design/coach/palette';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';

import { useCurrentStreakQuery } from './useAchievements';

/** The current streak on Today's header. It opens Achievements. */
export function StreakPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: count } = useCurrentStreakQuery();
  if (count === undefined) return null;
  return (
    <Touchable onPress={() => router.navigate('/achievements')} style={styles.target}>
      <Row gap="xs" style={styles.pill}>
        <Flame aria-hidden color={TULLY_COLORS.gold} size={16} />
        <Text variant="caption" weight="bold" color="onHeader">
          {count > 0 ? t('achievements.streak', { count }) : t('achievements.startStreak')}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.headerScrim,
  },
}));
