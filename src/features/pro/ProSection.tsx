import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { useTheme } from '@/design/theme';
import { QueryContent } from '@/features/layout/QueryContent';

import { useEntitlementQuery } from './useProAccess';
import { useSubscriptionActions } from './useSubscriptionActions';

export function ProSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entitlementQuery = useEntitlementQuery();
  const { isRestoring, restorePurchase, openManagementPage } = useSubscriptionActions();

  return (
    <QueryContent query={entitlementQuery} skeletonHeight={160}>
      {({ isPro }) => (
        <ListCard title={t('shell.screens.pro')}>
          <ListRow
            icon={Gem}
            title={t(isPro ? 'pro.hero.active.title' : 'pro.freePlan')}
            subtitle={t('pro.seeBenefits')}
            hasChevron
            onPress={() => router.navigate('/pro')}
          />
          {isPro && (
            <ListRow
              icon={CreditCard}
              title={t('pro.manage')}
              hasChevron
              onPress={openManagementPage}
            />
          )}
          <ListRow
            icon={RotateCcw}
            title={t('pro.restore')}
            trailing={
              isRestoring && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              )
            }
            onPress={restorePurchase}
          />
        </ListCard>
      )}
    </QueryContent>
  );
}
