import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tully } from '@/design/coach/Tully';
import { HeaderGradient } from '@/design/HeaderGradient';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { radius, spacing } from '@/design/tokens';

export type ProHeroVariant = 'offer' | 'scanLimit' | 'active';

export function ProHero({ variant }: { variant: ProHeroVariant }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xs" style={styles.hero}>
      <HeaderGradient />
      <Tully mood={variant === 'active' ? 'celebrating' : 'calm'} width={124} />
      <Text role="heading" variant="title" color="onHeader" isCentered>
        {t(`pro.hero.${variant}.title`)}
      </Text>
      <Text color="onHeader" isCentered>
        {t(`pro.hero.${variant}.message`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: spacing.xl,
    paddingTop: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
