import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CoachMood } from '@/core/coachMood';
import { MIN_LOGGED_DAY_COUNT } from '@/core/insights/findPatterns';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Column, Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useCoachActions } from '@/features/coach/useCoachActions';

import { Caption, DayCountBar } from './cardParts';

const TULLY_WIDTH = 120;
const LOG_BUTTONS = [
  { action: 'logWater', metric: 'water', tone: 'water' },
  { action: 'logMeal', metric: 'meal', tone: 'protein' },
  { action: 'logSymptom', metric: 'symptom', tone: 'symptom' },
] as const;

interface StatusCardProps {
  loggedDayCount: number;
}

export function LearningCard({ loggedDayCount }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const actions = useCoachActions();
  return (
    <Card>
      <StatusMessage
        mood="calm"
        title={t('insights.learningTitle')}
        message={t('insights.learningMessage')}
      />
      <DayCountBar
        label={t('insights.learningProgress')}
        dayCount={loggedDayCount}
        totalDayCount={MIN_LOGGED_DAY_COUNT}
      />
      <Caption>{t('insights.learningHint')}</Caption>
      <Row gap="sm" wraps>
        {LOG_BUTTONS.map(({ action, metric, tone }) => (
          <Button
            key={action}
            label={t(`common.${metric}`)}
            accessibilityLabel={t(`coach.actions.${action}`)}
            icon={METRIC_ICONS[metric]}
            tone={tone}
            variant="tinted"
            isCompact
            onPress={actions[action]}
            style={styles.logButton}
          />
        ))}
      </Row>
    </Card>
  );
}

export function NoPatternCard({ loggedDayCount }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <StatusMessage
        mood="resting"
        title={t('insights.noPatternTitle')}
        message={t('insights.noPatternMessage', { count: loggedDayCount })}
      />
    </Card>
  );
}

interface StatusMessageProps {
  mood: CoachMood;
  title: string;
  message: string;
}

function StatusMessage({ mood, title, message }: StatusMessageProps): ReactElement {
  return (
    <Column align="center" gap="xs">
      <Tully mood={mood} width={TULLY_WIDTH} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ logButton: { flexGrow: 1, paddingHorizontal: spacing.sm } });
