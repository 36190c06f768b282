import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from '@/design/FadeIn';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useIsNarrow } from '@/design/textSpace';
import { createThemedStyles, useTheme } from '@/design/theme';
import { TileRow } from '@/design/TileRow';
import { spacing } from '@/design/tokens';
import { StreakPill } from '@/features/achievements/StreakPill';
import { CoachCard } from '@/features/coach/CoachCard';
import { NextDoseCard } from '@/features/doses/NextDoseCard';
import { LightStatusBar } from '@/features/layout/LightStatusBar';
import { useContentPadding } from '@/features/layout/Screen';
import { NavigationButton } from '@/features/layout/ScreenHeader';
import { NutritionCard } from '@/features/meals/NutritionCard';
import { WaterTile } from '@/features/water/WaterTile';
import { WeightTrendTile } from '@/features/weight/WeightTrendTile';
import { useFormatters } from '@/i18n/useFormatters';

import { QuickAddRow } from './QuickAddRow';

/** The distance over which the blue fades out behind the first cards. */
const FADE_HEIGHT = 260;
/** The width that the title leaves for Tully, who stands on the coach card. */
const TULLY_CLEARANCE = 124;

function TodayHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { today, formatDate } = useFormatters();
  return (
    <View style={styles.header}>
      <View style={styles.overscroll} />
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={[colors.headerEnd, colors.background]} style={styles.fade} />
      <Row justify="space-between" style={styles.toolbar}>
        <NavigationButton color="onHeader" />
        <StreakPill />
      </Row>
      <Column gap="none" style={styles.title}>
        <Text
          role="heading"
          variant="figure"
          color="onHeader"
          style={isNarrow && styles.narrowHeading}
        >
          {t('shell.screens.today')}
        </Text>
        <Text color="onHeader">{formatDate(today, 'full')}</Text>
      </Column>
    </View>
  );
}

export function TodayScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(false);
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView>
        <TodayHeader />
        <FadeIn style={[styles.cards, padding]}>
          <CoachCard />
          <QuickAddRow />
          <NextDoseCard />
          <NutritionCard />
          <TileRow minTileWidth={130}>
            <WeightTrendTile />
            <WaterTile />
          </TileRow>
        </FadeIn>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.headerStart },
  header: { paddingBottom: spacing.md },
  // Keeps the area blue that iOS reveals when the user pulls past the top.
  overscroll: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: '100%',
    height: 1000,
    backgroundColor: colors.headerStart,
  },
  fade: { position: 'absolute', start: 0, end: 0, top: '100%', height: FADE_HEIGHT },
  toolbar: { paddingStart: 10, paddingEnd: spacing.lg, paddingTop: spacing.sm },
  title: { paddingStart: 20, paddingEnd: TULLY_CLEARANCE, paddingTop: spacing.xs },
  narrowHeading: { fontSize: 28 },
  cards: { gap: spacing.md },
}));
