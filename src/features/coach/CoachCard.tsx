import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectCoachMessages } from '@/core/coach/selectCoachMessages';
import { Card } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useNow } from '@/features/data/clock';
import { usePreferences } from '@/features/data/usePreferences';
import { QueryContent } from '@/features/layout/QueryContent';
import { useProfile } from '@/features/profile/useProfile';

import { CoachMessageText } from './CoachMessageText';
import type { StoredCoachLog } from './loadCoachLog';
import { useCoachActions } from './useCoachActions';
import { useCoachLogQuery } from './useCoachLogQuery';

const CARD_HEIGHT = 128;
const TULLY_WIDTH = 112;

/** Tully stands on the card's top end corner, outside its layout box. */
export function CoachCard(): ReactElement {
  const query = useCoachLogQuery();
  return (
    <QueryContent query={query} skeletonHeight={CARD_HEIGHT}>
      {(log) => <LoadedCoachCard log={log} />}
    </QueryContent>
  );
}

function LoadedCoachCard({ log }: { log: StoredCoachLog }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const profile = useProfile();
  const { lastBackupAt } = usePreferences();
  const actions = useCoachActions();
  const messages = selectCoachMessages({ ...log, now, profile, lastBackupAt });

  // A change in the list returns to its first message, so that a new safety message is never hidden.
  const listKey = messages.map(({ id }) => id).join();
  const [selection, setSelection] = useState({ listKey, index: 0 });
  const index = selection.listKey === listKey ? selection.index : 0;
  const message = messages[index];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caption" weight="bold" color="primary">
        {t('coach.title')}
      </Text>
      <CoachMessageText message={message} />
      {(message.action || messages.length > 1) && (
        <Row gap="none" wraps style={styles.links}>
          {message.action && (
            <Touchable onPress={actions[message.action]} style={styles.link}>
              <Text weight="bold" color="primary">
                {t(`coach.actions.${message.action}`)}
              </Text>
              <Icon icon={ArrowRight} color="primary" size={16} isDirectional />
            </Touchable>
          )}
          {messages.length > 1 && (
            <Touchable
              onPress={() => setSelection({ listKey, index: (index + 1) % messages.length })}
              style={[styles.link, styles.nextLink]}
            >
              <Text variant="caption" weight="semibold" color="secondaryText">
                {t('coach.nextTip')}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      <View style={styles.tully}>
        <Tully mood={message.mood} width={TULLY_WIDTH} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  // The links' touch targets extend into the card's padding.
  links: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  nextLink: { marginStart: 'auto', paddingStart: spacing.lg },
  tully: { position: 'absolute', top: -78, end: spacing.md, pointerEvents: 'none' },
});
