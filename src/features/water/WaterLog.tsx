import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WaterEntry } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { calculateSum } from '@/core/numbers';
import { Button } from '@/design/Button';
import { IconTile } from '@/design/Icon';
import { Column, Divider, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { METRIC_ICONS } from '@/design/metricIcons';
import { SwipeToDelete } from '@/design/SwipeToDelete';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { listPresetsMl, useAddWater, useWaterMutations } from './useWater';
import { WaterEntrySheet } from './WaterEntrySheet';

interface WaterLogProps {
  localDate: LocalDate;
  entries: WaterEntry[];
  /** Names the total. */
  title: string;
}

/** One day's water: the total, one-tap amounts, and each entry to correct. */
export function WaterLog({ localDate, entries, title }: WaterLogProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatVolume, formatTime } = useFormatters();
  const { openSheet } = useSheet();
  const addWater = useAddWater();
  const { deleteEntry } = useWaterMutations();
  return (
    <Column>
      <Row>
        <IconTile icon={METRIC_ICONS.water} tone="water" size={38} />
        <Column fills>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
        <Text variant="heading" color="water">
          {formatVolume(calculateSum(entries.map(({ ml }) => ml)))}
        </Text>
      </Row>
      <Row gap="sm" wraps>
        {listPresetsMl(units).map((ml) => (
          <Button
            key={ml}
            label={formatVolume(ml)}
            accessibilityLabel={t('water.addAmount', { amount: formatVolume(ml) })}
            icon={Plus}
            variant="tinted"
            tone="water"
            isCompact
            style={styles.preset}
            onPress={() => addWater(ml, localDate)}
          />
        ))}
      </Row>
      <Button
        label={t('water.otherAmount')}
        variant="plain"
        tone="water"
        isCompact
        onPress={() => openSheet(<WaterEntrySheet localDate={localDate} />)}
      />
      {entries.length > 0 && (
        <View>
          {entries.map((entry) => (
            <Fragment key={entry.id}>
              <Divider />
              <SwipeToDelete onDelete={() => deleteEntry(entry)}>
                <ListRow
                  title={formatTime(entry.date)}
                  value={formatVolume(entry.ml)}
                  hasChevron
                  onPress={() => openSheet(<WaterEntrySheet localDate={localDate} entry={entry} />)}
                />
              </SwipeToDelete>
            </Fragment>
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm, gap: spacing.xs },
});
