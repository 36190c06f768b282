import { useTranslation } from 'react-i18next';

import { useToast } from '@/features/overlays/useToast';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { getStoreMessage } from './storeMessages';
import { useStoreMutation } from './useBilling';

export interface SubscriptionActions {
  isRestoring: boolean;
  /** Reports its result in a toast. */
  restorePurchase(): void;
  openManagementPage(): void;
}

export function useSubscriptionActions(): SubscriptionActions {
  const { t } = useTranslation();
  const { billing, links } = useServices();
  const showToast = useToast();
  const { mutate: requestStore, isPending } = useStoreMutation();

  return {
    isRestoring: isPending,
    restorePurchase() {
      if (isPending) return;
      requestStore('restore', {
        onSuccess: (result) => showToast(getStoreMessage(t, result)),
        onError: () => showToast({ message: t('common.saveFailed'), isError: true }),
      });
    },
    openManagementPage() {
      links.openUrl(billing.managementUrl).catch((error: unknown) => {
        logError(error);
        showToast(getStoreMessage(t, { status: 'unreachable' }));
      });
    },
  };
}
