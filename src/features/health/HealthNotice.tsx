import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { spacing } from '@/design/tokens';
import { useToast } from '@/features/overlays/useToast';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { useHealthStoreName } from './useHealthSync';

interface HealthNoticeProps {
  message: string;
  isWarning?: boolean;
  /** Adds a button that opens the health store. */
  actionLabel?: string;
}

export function HealthNotice({ message, isWarning, actionLabel }: HealthNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const store = useHealthStoreName();
  const showToast = useToast();

  function openStore(): void {
    healthStore.openSettings().catch((error: unknown) => {
      logError(error);
      showToast({ message: t('health.failed', { store }), isError: true });
    });
  }

  return (
    <View style={styles.container}>
      <Notice icon={Info} tone={isWarning ? 'calories' : 'primary'} message={message} isAlert>
        {actionLabel && (
          <Button label={actionLabel} onPress={openStore} isCompact style={styles.action} />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
