import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { spacing } from '@/design/tokens';

import { useHealthStoreName, useOpenHealthStore } from './useHealthSync';

interface HealthNoticeProps {
  message: string;
  isWarning?: boolean;
}

/** Explains a problem with the sync, and leads to the health store, where the user can solve it. */
export function HealthNotice({ message, isWarning }: HealthNoticeProps): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const openStore = useOpenHealthStore();
  const tone = isWarning ? 'calories' : 'primary';
  return (
    <View style={styles.container}>
      <Notice icon={Info} tone={tone} message={message} isAlert>
        <Button
          label={t('health.openStore', { store })}
          tone={tone}
          onPress={openStore}
          isCompact
          style={styles.action}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
