import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProFeature } from '@/core/pro/proFeatures';
import { Tag } from '@/design/Tag';

import { useProAccess } from './useProAccess';

/** Marks an entry point of `feature` while the user has no access to it. */
export function LockedTag({ feature }: { feature: ProFeature }): ReactElement | null {
  const { t } = useTranslation();
  return useProAccess(feature) ? null : <Tag label={t('pro.tag')} icon={Lock} />;
}
