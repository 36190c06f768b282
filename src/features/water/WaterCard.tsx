import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/core/localDate';
import { Card } from '@/design/Card';
import { QueryContent } from '@/features/layout/QueryContent';

import { useWaterEntriesQuery } from './useWater';
import { WaterLog } from './WaterLog';

export function WaterCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useWaterEntriesQuery(localDate)} skeletonHeight={182}>
      {(entries) => (
        <Card>
          <WaterLog localDate={localDate} entries={entries} title={t('common.water')} />
        </Card>
      )}
    </QueryContent>
  );
}
