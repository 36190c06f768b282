import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BadgeStatus } from '@/core/achievements/badges';
import { Tully } from '@/design/coach/Tully';
import { FadeIn } from '@/design/FadeIn';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { useIsNarrow } from '@/design/textSpace';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import { BadgeArtwork } from './artwork/BadgeArtwork';
import { getBadgeTitle } from './describeBadge';

const POP_SPRING = { duration: 700, dampingRatio: 0.45 };

/** One banner for all of `badges`, which must not be empty. Touches pass through it. */
export function BadgeCelebration({ badges }: { badges: readonly BadgeStatus[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const insets = useSafeAreaInsets();
  const hasRoomForTully = !useIsNarrow();
  const featuredBadge = badges[badges.length - 1];
  const heading = t('achievements.newBadges', { count: badges.length });
  const titles = badges
    .map((badge) => getBadgeTitle(t, formatters, badge))
    .reverse()
    .join(' · ');

  const scale = useSharedValue(0.3);
  useEffect(() => scale.set(withSpring(1, POP_SPRING)), [scale]);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${heading}\n${titles}`),
    [heading, titles],
  );

  return (
    <View style={[styles.position, { top: insets.top + spacing.sm }]}>
      <FadeIn testID="badge-celebration" style={styles.banner}>
        <Animated.View style={popStyle}>
          <BadgeArtwork badge={featuredBadge} />
        </Animated.View>
        <Column gap="none" fills>
          <Text variant="caption" weight="bold" onTint="primary">
            {heading}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {titles}
          </Text>
        </Column>
        {hasRoomForTully && <Tully mood="celebrating" width={60} />}
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    zIndex: 1,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.tints.primary,
    boxShadow: '0 12px 32px rgba(11, 18, 32, 0.3)',
  },
}));
