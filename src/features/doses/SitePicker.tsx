import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SiteRotation } from '@/core/doses/siteRotation';
import { INJECTION_SITES, type InjectionSite } from '@/core/entities';
import { countDaysBetween, DAYS_PER_WEEK } from '@/core/localDate';
import { Column, Row } from '@/design/layout';
import { LeftToRight } from '@/design/LeftToRight';
import { Notice } from '@/design/Notice';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useToday } from '@/features/data/clock';

import { BodyFigure } from './BodyFigure';
import { SiteMarker } from './SiteMarker';

interface SitePickerProps {
  rotation: SiteRotation;
  /** Null for an imported dose whose site is unknown. */
  value: InjectionSite | null;
  onChange(site: InjectionSite): void;
}

export function SitePicker({ rotation, value, onChange }: SitePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { suggestedSite, recentSites, lastUsedDates } = rotation;

  function describeLastUse(site: InjectionSite): string {
    const lastUsedDate = lastUsedDates[site];
    if (!lastUsedDate) return t('doses.rotation.neverUsed');
    const dayCount = countDaysBetween(lastUsedDate, today);
    if (dayCount <= 0) return t('doses.rotation.usedToday');
    if (dayCount < 2 * DAYS_PER_WEEK) return t('doses.rotation.usedDaysAgo', { count: dayCount });
    return t('doses.rotation.usedWeeksAgo', { count: Math.floor(dayCount / DAYS_PER_WEEK) });
  }

  return (
    <View style={styles.panel}>
      <Row align="flex-start" justify="space-between" gap="sm" wraps style={styles.header}>
        <Column gap="none" style={styles.siteName}>
          <Text weight="bold">{value ? t(`doses.sites.${value}`) : t('doses.rotation.label')}</Text>
          <Text variant="caption" color="secondaryText">
            {value ? describeLastUse(value) : t('doses.rotation.unknown')}
          </Text>
        </Column>
        {value === suggestedSite && <Tag label={t('doses.rotation.suggested')} tone="dose" />}
      </Row>
      <LeftToRight style={styles.map}>
        <Text aria-hidden variant="caption" color="secondaryText" style={styles.leftLabel}>
          {t('doses.rotation.left')}
        </Text>
        <Text aria-hidden variant="caption" color="secondaryText" style={styles.rightLabel}>
          {t('doses.rotation.right')}
        </Text>
        <View role="radiogroup" aria-label={t('doses.rotation.label')}>
          <BodyFigure />
          {INJECTION_SITES.map((site) => (
            <SiteMarker
              key={site}
              site={site}
              label={t('doses.pair', {
                first: t(`doses.sites.${site}`),
                second: describeLastUse(site),
              })}
              isSelected={site === value}
              isSuggested={site === suggestedSite}
              isRecent={recentSites.includes(site)}
              onPress={() => onChange(site)}
            />
          ))}
        </View>
      </LeftToRight>
      {value && recentSites.includes(value) && (
        <Notice
          tone="calories"
          icon={History}
          message={t('doses.rotation.recentWarning')}
          isAlert
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRadius: radius.tile, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  siteName: { flexShrink: 1 },
  map: { alignItems: 'center' },
  leftLabel: { position: 'absolute', left: spacing.lg, bottom: spacing.md },
  rightLabel: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
}));
