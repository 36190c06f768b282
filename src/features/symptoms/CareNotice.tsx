import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList } from '@/design/BulletList';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';

const URGENT_SIGNS = ['pain', 'allergy', 'fluids', 'gallbladder', 'overdose'] as const;

/** The prompt to contact the care team, with the labels' signs that need urgent care. */
export function CareNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="calories"
      icon={HeartHandshake}
      title={t('symptoms.care.title')}
      message={t('symptoms.care.message')}
      isAlert
    >
      <Text variant="caption" weight="bold">
        {t('symptoms.care.urgentTitle')}
      </Text>
      <BulletList
        variant="caption"
        items={URGENT_SIGNS.map((sign) => t(`symptoms.care.signs.${sign}`))}
      />
    </Notice>
  );
}
