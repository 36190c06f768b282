import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { Screen } from '@/features/layout/Screen';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

/** A citation stays in the language of its publication. */
const SOURCES = [
  {
    topic: 'calories',
    citations: [
      {
        name: 'Mifflin et al., Am J Clin Nutr, 1990',
        url: 'https://pubmed.ncbi.nlm.nih.gov/2305711/',
      },
    ],
  },
  {
    topic: 'protein',
    citations: [
      {
        name: 'Leidy et al., Am J Clin Nutr, 2015',
        url: 'https://pubmed.ncbi.nlm.nih.gov/25926512/',
      },
    ],
  },
  { topic: 'weight', citations: [] },
  { topic: 'labels', citations: [{ name: 'DailyMed', url: 'https://dailymed.nlm.nih.gov/' }] },
  {
    topic: 'foods',
    citations: [{ name: 'USDA FNDDS 2021–2023', url: 'https://fdc.nal.usda.gov/' }],
  },
  {
    topic: 'products',
    citations: [
      { name: 'Open Food Facts', url: 'https://world.openfoodfacts.org/' },
      { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
    ],
  },
  {
    topic: 'drugNames',
    citations: [{ name: 'RxNorm', url: 'https://www.nlm.nih.gov/research/umls/rxnorm/' }],
  },
] as const;

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Screen title={t('settings.sources.title')}>
      {SOURCES.map(({ topic, citations }) => (
        <Card key={topic}>
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {t(`settings.sources.${topic}.title`)}
            </Text>
            <Text color="secondaryText">{t(`settings.sources.${topic}.description`)}</Text>
            {citations.map(({ name, url }) => (
              <Touchable
                key={url}
                role="link"
                onPress={() => links.openUrl(url).catch(logError)}
                style={styles.link}
              >
                <Icon icon={ExternalLink} color="primary" size={16} />
                <Text weight="semibold" color="primary">
                  {name}
                </Text>
              </Touchable>
            ))}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
