import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAYS_PER_WEEK, getRangeEndingOn, listDates } from '@/core/localDate';
import { Row } from '@/design/layout';
import { StatTile } from '@/design/StatTile';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { QueryContent } from '@/features/layout/QueryContent';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { useDailyWaterQuery } from './useWater';
import { WaterSheet } from './WaterSheet';

const CHART_HEIGHT = 28;
const MIN_BAR_HEIGHT = 4;
/** The volume of a full bar, unless a day has more. */
const MIN_SCALE_ML = 2000;

/** Today's water, over a bar for each of the last 7 days. */
export function WaterTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatVolume } = useFormatters();
  const { openSheet } = useSheet();
  const range = getRangeEndingOn(today, DAYS_PER_WEEK);
  return (
    <QueryContent query={useDailyWaterQuery(range)} skeletonHeight={107}>
      {(days) => {
        const getMl = (date: string): number => days.find((day) => day.localDate === date)?.ml ?? 0;
        const scaleMl = Math.max(MIN_SCALE_ML, ...days.map(({ ml }) => ml));
        return (
          <StatTile
            label={t('common.water')}
            value={formatVolume(getMl(today))}
            onPress={() => openSheet(<WaterSheet />)}
          >
            <Row aria-hidden gap="xs" align="flex-end" style={styles.chart}>
              {listDates(range).map((date) => (
                <View
                  key={date}
                  style={[
                    styles.bar,
                    date === today && styles.todayBar,
                    { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * getMl(date)) / scaleMl) },
                  ]}
                />
              ))}
            </Row>
          </StatTile>
        );
      }}
    </QueryContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: CHART_HEIGHT, marginTop: spacing.xs },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.tints.water },
  todayBar: { backgroundColor: colors.water },
}));
