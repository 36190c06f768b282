import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';

import { ProBenefits } from './ProBenefits';
import { ProHero, type ProHeroVariant } from './ProHero';
import { PurchasePanel } from './PurchasePanel';
import { useEntitlementQuery } from './useProAccess';
import { useSubscriptionActions } from './useSubscriptionActions';

const LINK_PROPS = { variant: 'plain', isCompact: true } as const;

/** `offerVariant` selects the headline that a user without Pro sees. */
export function ProScreen({
  offerVariant = 'offer',
}: {
  offerVariant?: Exclude<ProHeroVariant, 'active'>;
}): ReactElement {
  const { t } = useTranslation();
  const entitlementQuery = useEntitlementQuery();
  const { isRestoring, restorePurchase, openManagementPage } = useSubscriptionActions();

  const footer = entitlementQuery.data?.isPro ? (
    <Button label={t('pro.manage')} variant="tinted" onPress={openManagementPage} />
  ) : (
    <PurchasePanel />
  );

  return (
    <Screen title={t('shell.screens.pro')} footer={entitlementQuery.isSuccess && footer}>
      <QueryContent query={entitlementQuery} skeletonHeight={480}>
        {({ isPro }) => (
          <>
            <ProHero variant={isPro ? 'active' : offerVariant} />
            <ProBenefits isPro={isPro} />
            <Column gap="none" align="center">
              {!isPro && (
                <Button
                  {...LINK_PROPS}
                  label={t('pro.restore')}
                  isBusy={isRestoring}
                  onPress={restorePurchase}
                />
              )}
              <Row gap="none" justify="center" wraps>
                <Button
                  {...LINK_PROPS}
                  tone="neutral"
                  label={t('pro.terms.title')}
                  onPress={() => router.push('/terms')}
                />
                <Button
                  {...LINK_PROPS}
                  tone="neutral"
                  label={t('pro.privacy')}
                  onPress={() => router.push('/privacy')}
                />
              </Row>
            </Column>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
