import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/design/Card';
import { SwitchRow } from '@/design/ListRow';
import { useWrite } from '@/features/data/useWrite';
import { useToast } from '@/features/overlays/useToast';
import { useProfile, useUpdateProfile } from '@/features/profile/useProfile';
import { useServices } from '@/services/useServices';

import { disableLock } from './lockSetting';
import { useAuthenticate } from './useAppLock';

export function LockSection(): ReactElement {
  const { t } = useTranslation();
  const { lockEnabled } = useProfile();
  const updateProfile = useUpdateProfile();
  const services = useServices();
  const runWrite = useWrite();
  const authenticate = useAuthenticate();
  const showToast = useToast();
  const [isEnabling, setIsEnabling] = useState(false);

  async function enableLock(): Promise<void> {
    setIsEnabling(true);
    const result = await authenticate(t('lock.enablePrompt'));
    if (result === 'authenticated') await updateProfile({ lockEnabled: true });
    if (result === 'failed') showToast({ message: t('lock.failed'), isError: true });
    if (result === 'no_passcode') showToast({ message: t('lock.passcodeNeeded'), isError: true });
    setIsEnabling(false);
  }

  return (
    <ListCard title={t('lock.sectionTitle')}>
      <SwitchRow
        icon={Lock}
        title={t('lock.switchTitle')}
        subtitle={t('lock.switchSubtitle')}
        isOn={lockEnabled || isEnabling}
        isDisabled={isEnabling}
        onChange={(isOn) =>
          isOn ? enableLock() : runWrite((_, today) => disableLock(services, today))
        }
      />
    </ListCard>
  );
}
