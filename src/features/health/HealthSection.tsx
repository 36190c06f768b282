import { useMutation } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toTimestamp } from '@/core/localDate';
import { ListCard } from '@/design/Card';
import { ListRow, SwitchRow } from '@/design/ListRow';
import { useProfile, useUpdateProfile } from '@/features/profile/useProfile';
import { useFormatters } from '@/i18n/useFormatters';
import type { HealthDirection } from '@/services/healthStore/healthStore';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { HealthNotice } from './HealthNotice';
import { HEALTH_DIRECTIONS, PROFILE_FLAGS } from './syncHealthStore';
import {
  useHealthAvailabilityQuery,
  useHealthStoreName,
  useOpenHealthStore,
  useStartSync,
  useSyncStateQuery,
  useSyncStatus,
} from './useHealthSync';

const DIRECTION_ICONS = { read: HeartPulse, write: Upload };

function SyncNowRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const startSync = useStartSync();
  const isSyncing = useSyncStatus() === 'pending';
  const lastSyncAt = useSyncStateQuery().data?.lastSyncAt;
  const time = lastSyncAt && formatDayAndTime(toTimestamp(new Date(lastSyncAt)));
  return (
    <ListRow
      icon={RefreshCw}
      title={t(isSyncing ? 'health.syncing' : 'health.syncNow')}
      subtitle={time ? t('health.lastSync', { time }) : undefined}
      onPress={() => startSync()}
    />
  );
}

/** Both switches with the state of the sync. The Weight screen shows it without a title. */
export function HealthCard({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const store = useHealthStoreName();
  const openStore = useOpenHealthStore();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { data: availability = 'available' } = useHealthAvailabilityQuery();
  const historyStatus = useSyncStateQuery().data?.historyStatus;
  const syncStatus = useSyncStatus();
  const isSyncOn = profile.healthSyncIn || profile.healthSyncOut;
  const accessRequest = useMutation({
    async mutationFn(direction: HealthDirection): Promise<boolean> {
      const isGranted = await healthStore.requestAccess(direction);
      if (isGranted) await updateProfile({ [PROFILE_FLAGS[direction]]: true });
      return isGranted;
    },
    onError: (error) => logError(error),
  });

  function changeSwitch(direction: HealthDirection, isOn: boolean): void {
    if (isOn) accessRequest.mutate(direction);
    else void updateProfile({ [PROFILE_FLAGS[direction]]: false });
  }

  function renderNotice(): ReactElement | null {
    if (accessRequest.data === false) {
      const message = t(`health.${accessRequest.variables}.refused`, { store });
      return <HealthNotice message={message} isWarning />;
    }
    if (accessRequest.isError || (isSyncOn && syncStatus === 'error')) {
      return <HealthNotice message={t('health.failed', { store })} isWarning />;
    }
    if (profile.healthSyncIn && (historyStatus === 'empty' || historyStatus === 'limited')) {
      const message = t(`health.${historyStatus}.${healthStore.provider}`);
      return <HealthNotice message={message} />;
    }
    return null;
  }

  if (availability !== 'available') {
    const canUpdate = availability === 'update_required';
    return (
      <ListCard title={title}>
        <ListRow
          icon={HeartPulse}
          tone="neutral"
          title={store}
          subtitle={t(`health.${availability}`)}
          hasChevron={canUpdate}
          onPress={canUpdate ? openStore : undefined}
        />
      </ListCard>
    );
  }
  return (
    <ListCard title={title}>
      {HEALTH_DIRECTIONS.map((direction) => (
        <SwitchRow
          key={direction}
          icon={DIRECTION_ICONS[direction]}
          title={t(`health.${direction}.title`)}
          subtitle={t(`health.${direction}.subtitle`, { store })}
          isOn={
            profile[PROFILE_FLAGS[direction]] ||
            (accessRequest.isPending && accessRequest.variables === direction)
          }
          isDisabled={accessRequest.isPending}
          onChange={(isOn) => changeSwitch(direction, isOn)}
        />
      ))}
      {isSyncOn && <SyncNowRow />}
      {renderNotice()}
    </ListCard>
  );
}

export function HealthSection(): ReactElement {
  const { t } = useTranslation();
  return <HealthCard title={t('health.title')} />;
}
