import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';

import { getStoreMessage, type StoreMessage } from './storeMessages';
import { useOfferQuery, useStoreMutation } from './useBilling';

function StoreNotice({ message, isError }: StoreMessage): ReactElement {
  return (
    <Notice
      message={message}
      tone={isError ? 'calories' : 'primary'}
      icon={isError ? CircleAlert : Info}
      isAlert
    />
  );
}

/** The store's price with the buy button, or the reason why there is none. */
export function PurchasePanel(): ReactElement {
  const { t } = useTranslation();
  const { data: offer, isFetching, refetch } = useOfferQuery();
  const purchase = useStoreMutation();

  if (offer && offer.status !== 'available') {
    return (
      <>
        <StoreNotice {...getStoreMessage(t, offer)} />
        {offer.status === 'unreachable' && (
          <Button label={t('common.retry')} isBusy={isFetching} onPress={() => void refetch()} />
        )}
      </>
    );
  }

  return (
    <>
      {purchase.isSuccess && <StoreNotice {...getStoreMessage(t, purchase.data)} />}
      {purchase.isError && <StoreNotice message={t('common.saveFailed')} isError />}
      <Button
        label={offer ? t('pro.subscribe', { price: offer.price }) : t('common.loading')}
        isBusy={!offer || purchase.isPending}
        onPress={() => purchase.mutate('buy')}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('pro.renewal')}
      </Text>
    </>
  );
}
