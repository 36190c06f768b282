import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoachMessage } from '@/core/coach/selectCoachMessages';
import { isCareTeamTopic } from '@/core/coach/situation';
import { RichText } from '@/design/RichText';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { formatCoachFigures } from './formatCoachFigures';

/** The topic adds the care-team ending, so that no template or translation can omit it. */
export function CoachMessageText({ message }: { message: CoachMessage }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { id, topic, figures } = message;
  return (
    <Text accessibilityLiveRegion="polite" testID="coach-message">
      <RichText i18nKey={`coach.messages.${id}`} values={formatCoachFigures(figures, formatters)} />
      {isCareTeamTopic(topic) && ` ${t(`coach.endings.${topic}`)}`}
    </Text>
  );
}
