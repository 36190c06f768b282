import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/data/clock';
import { QueryContent } from '@/features/layout/QueryContent';
import { Sheet } from '@/features/overlays/Sheet';

import { useWaterEntriesQuery } from './useWater';
import { WaterLog } from './WaterLog';

export function WaterSheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Sheet title={t('common.water')}>
      <QueryContent query={useWaterEntriesQuery(today)} skeletonHeight={150}>
        {(entries) => <WaterLog localDate={today} entries={entries} title={t('common.today')} />}
      </QueryContent>
    </Sheet>
  );
}
