import { BlurTargetView, BlurView } from 'expo-blur';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';

import { CardHeader, DayCountBar } from './cardParts';

const BLUR_INTENSITY = 30;

/** Receives only a count, so nothing about a locked insight can reach the rendered tree. */
export function LockedCards({ count }: { count: number }): ReactElement[] {
  const { t } = useTranslation();
  const router = useRouter();
  return Array.from({ length: count }, (_, index) => (
    <BlurredCard key={index}>
      {index === 0 && (
        <Button
          label={t('insights.unlock', { count })}
          icon={Lock}
          isCompact
          onPress={() => router.navigate('/pro')}
        />
      )}
    </BlurredCard>
  ));
}

function BlurredCard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { mode } = useTheme();
  const styles = useStyles();
  const targetRef = useRef<View>(null);
  return (
    <Card testID="locked-insight" style={styles.card}>
      <View aria-hidden style={styles.clip}>
        <BlurTargetView ref={targetRef}>
          <Column style={styles.placeholder}>
            <CardHeader title={t('insights.titles.placeholder')} icon={Sparkles} tone="dose" />
            <DayCountBar
              label={t('insights.otherDays')}
              dayCount={3}
              totalDayCount={5}
              tone="dose"
            />
          </Column>
        </BlurTargetView>
        <BlurView
          testID="insight-blur"
          blurTarget={targetRef}
          blurMethod="dimezisBlurView"
          intensity={BLUR_INTENSITY}
          tint={mode}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  // A blur ignores its own border radius on a phone.
  clip: { borderRadius: radius.card, overflow: 'hidden' },
  placeholder: { padding: spacing.lg, backgroundColor: colors.surface },
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
}));
