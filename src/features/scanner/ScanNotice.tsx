import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import type { ScanResult } from './lookUpBarcode';

const SOURCE_NAME = 'Open Food Facts';
const SOURCE_URL = 'https://world.openfoodfacts.org';
const LICENSE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';
const FAILURE_ICONS = {
  not_found: SearchX,
  incomplete: SearchX,
  busy: Hourglass,
  timeout: Hourglass,
  offline: WifiOff,
};

function CreditLink({ label, url }: { label: string; url: string }): ReactElement {
  const { links } = useServices();
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => void links.openUrl(url).catch(logError)}
    >
      <Text variant="caption" weight="bold" onTint="protein" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Says where a hit came from, or why the lookup failed. */
export function ScanNotice({ result }: { result: ScanResult }): ReactElement {
  const { t } = useTranslation();

  if (result.status === 'saved')
    return <Notice tone="protein" icon={CircleCheck} title={t('scanner.saved')} />;
  if (result.status === 'found') {
    return (
      <Notice
        tone="protein"
        icon={CircleCheck}
        title={t('scanner.found')}
        message={t(result.product.isPrepared ? 'scanner.prepared' : 'scanner.checkLabel')}
      >
        <Row gap="none" wraps style={styles.credit}>
          <CreditLink label={SOURCE_NAME} url={SOURCE_URL} />
          <CreditLink label={t('scanner.license')} url={LICENSE_URL} />
        </Row>
      </Notice>
    );
  }
  return (
    <Notice
      tone="calories"
      icon={FAILURE_ICONS[result.status]}
      title={t(`scanner.failures.${result.status}`)}
      message={t('scanner.manualEntry')}
      isAlert
    />
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the notice's padding instead of adding to its height.
  credit: { marginVertical: -spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginEnd: spacing.lg },
  linkLabel: { textDecorationLine: 'underline' },
});
