import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BadgeKind, BadgeStatus } from '@/core/achievements/badges';
import { Card } from '@/design/Card';
import type { Tone } from '@/design/colors';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useIsNarrow } from '@/design/textSpace';
import { spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import { BadgeArtwork } from './artwork/BadgeArtwork';
import { describeBadgeProgress, getBadgeTitle } from './describeBadge';

const BADGE_TONES: Record<BadgeKind, Tone> = {
  first_dose: 'dose',
  protein: 'protein',
  streak: 'calories',
  weight: 'primary',
};

function BadgeTile({ badge }: { badge: BadgeStatus }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const { earnedDate, kind, progress, threshold } = badge;
  const title = getBadgeTitle(t, formatters, badge);
  const caption = earnedDate
    ? formatters.formatDate(earnedDate)
    : describeBadgeProgress(t, formatters, badge);
  return (
    <Column gap="xs" align="center" style={[styles.tile, isNarrow && styles.wideTile]}>
      <BadgeArtwork badge={badge} />
      <Column accessible gap="none">
        <Text variant="caption" weight="bold" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {caption}
        </Text>
      </Column>
      {!earnedDate && (
        <View style={styles.progress}>
          <ProgressBar
            ratio={progress / threshold}
            tone={BADGE_TONES[kind]}
            label={title}
            valueText={caption}
          />
        </View>
      )}
    </Column>
  );
}

/** Lists the earned badges first. */
export function BadgesCard({ badges }: { badges: readonly BadgeStatus[] }): ReactElement {
  const { t } = useTranslation();
  const earnedBadges = badges.filter((badge) => badge.earnedDate);
  const lockedBadges = badges.filter((badge) => !badge.earnedDate);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('achievements.badges')}
      </Text>
      <Row gap="none" align="flex-start" wraps style={styles.grid}>
        {[...earnedBadges, ...lockedBadges].map((badge) => (
          <BadgeTile key={badge.code} badge={badge} />
        ))}
      </Row>
      {lockedBadges.some((badge) => badge.kind === 'protein') && (
        <Text variant="caption" color="secondaryText">
          {t('achievements.proteinWeekHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm, marginVertical: -spacing.sm },
  tile: { width: '33.3%', paddingHorizontal: 2, paddingVertical: spacing.sm },
  wideTile: { width: '50%' },
  progress: { width: 64 },
});
