import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { EntryListScreen } from '@/features/layout/EntryListScreen';
import { QueryContent } from '@/features/layout/QueryContent';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { BadgesCard } from './BadgesCard';
import { StreakCard } from './StreakCard';
import { useAchievementsQuery } from './useAchievements';
import { useRecentVictories, useVictoryMutations } from './useVictories';
import { VictorySheet } from './VictorySheet';

const SUMMARY_HEIGHT = 600;

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { openSheet } = useSheet();
  const { deleteEntry } = useVictoryMutations();
  const victories = useRecentVictories();
  const achievementsQuery = useAchievementsQuery();
  const addAction = {
    label: t('achievements.victories.add'),
    icon: Plus,
    onPress: () => openSheet(<VictorySheet />),
  };

  return (
    <EntryListScreen
      title={t('shell.screens.achievements')}
      entries={victories}
      addAction={addAction}
      header={
        <>
          <QueryContent query={achievementsQuery} skeletonHeight={SUMMARY_HEIGHT}>
            {(achievements) => (
              <>
                <StreakCard achievements={achievements} />
                <BadgesCard badges={achievements.badges} />
              </>
            )}
          </QueryContent>
          <Text role="heading" variant="title">
            {t('achievements.victories.title')}
          </Text>
        </>
      }
      emptyState={
        <Card>
          <Row>
            <Tully mood="celebrating" width={76} />
            <Text color="secondaryText">{t('achievements.victories.emptyMessage')}</Text>
          </Row>
          <Button {...addAction} isCompact />
        </Card>
      }
      getRowProps={(victory) => ({
        icon: Sparkles,
        tone: 'protein',
        title: victory.text,
        subtitle: formatDay(victory.localDate),
        onPress: () => openSheet(<VictorySheet victory={victory} />),
      })}
      onDelete={deleteEntry}
    />
  );
}
