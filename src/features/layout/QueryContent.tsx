import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Skeleton } from '@/design/Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** The usual height of the loaded content, so that loading shifts nothing. */
  skeletonHeight: number;
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, its failure with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeletonHeight,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  if (query.isSuccess) return children(query.data);
  return (
    <Card role="alert" style={styles.failure}>
      <ListRow
        icon={CircleAlert}
        tone="calories"
        title={t('common.loadFailedTitle')}
        subtitle={t('common.loadFailedMessage')}
      />
      <Button
        label={t('common.retry')}
        variant="tinted"
        isCompact
        onPress={() => void query.refetch()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ failure: { flexShrink: 1 } });
