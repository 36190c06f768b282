import CreditCard from 'lucide-react-native/icons/credit-card';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { Screen } from '@/features/layout/Screen';

const SECTIONS = [
  { key: 'use', icon: UserRound },
  { key: 'subscription', icon: CreditCard },
  { key: 'data', icon: Smartphone },
  { key: 'accuracy', icon: Scale },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('pro.terms.title')}>
      <Notice icon={Stethoscope} message={t('common.disclaimer')} />
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <Row>
            <IconTile icon={icon} size={38} />
            <Text role="heading" variant="heading">
              {t(`pro.terms.sections.${key}.title`)}
            </Text>
          </Row>
          <Text color="secondaryText">{t(`pro.terms.sections.${key}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
