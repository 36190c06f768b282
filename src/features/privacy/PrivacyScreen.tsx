import type { ParseKeys } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design/Card';
import { IconTile, type IconComponent } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { Screen } from '@/features/layout/Screen';

interface PolicySection {
  icon: IconComponent;
  titleKey: ParseKeys;
  paragraphKeys: ParseKeys[];
}

/** PRIVACY.md has the same text; a test compares them. */
const POLICY_SECTIONS: PolicySection[] = [
  {
    icon: Smartphone,
    titleKey: 'privacy.storage.title',
    paragraphKeys: ['privacy.storage.log', 'privacy.storage.backups'],
  },
  {
    icon: HeartPulse,
    titleKey: 'privacy.health.title',
    paragraphKeys: ['privacy.health.use', 'privacy.health.limits'],
  },
  {
    icon: Globe,
    titleKey: 'privacy.network.title',
    paragraphKeys: [
      'privacy.network.barcode',
      'privacy.network.drug',
      'privacy.network.purchases',
      'privacy.network.address',
      'privacy.network.scanner',
    ],
  },
  {
    icon: Eye,
    titleKey: 'privacy.sharing.title',
    paragraphKeys: ['privacy.sharing.exports', 'privacy.sharing.widget'],
  },
  { icon: Trash, titleKey: 'privacy.deletion.title', paragraphKeys: ['privacy.deletion.how'] },
];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Notice
        tone="protein"
        icon={ShieldCheck}
        title={t('privacy.headline')}
        message={t('privacy.summary')}
      />
      {POLICY_SECTIONS.map(({ icon, titleKey, paragraphKeys }) => (
        <Card key={titleKey}>
          <Row>
            <IconTile icon={icon} size={38} />
            <Text role="heading" variant="heading">
              {t(titleKey)}
            </Text>
          </Row>
          {paragraphKeys.map((key) => (
            <Text key={key} color="secondaryText">
              {t(key)}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
