import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LOG_NAMES, type LogCounts } from '@/core/backup/backupSchema';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useIsLargeText } from '@/design/textSpace';
import { useFormatters } from '@/i18n/useFormatters';

import { LOG_APPEARANCE } from './logAppearance';

/** The columns have a fixed share of the width. */
const HEADER_MAX_FONT_SCALE = 1.3;

interface LogCountTableProps {
  backupCounts: LogCounts;
  /** Adds a column for comparison. */
  phoneCounts?: LogCounts;
}

export function LogCountTable({ backupCounts, phoneCounts }: LogCountTableProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatNumber } = useFormatters();
  return (
    <Column role="list" gap="sm">
      {phoneCounts && (
        <Row aria-hidden gap="sm" justify="flex-end" align="flex-end">
          <Text
            variant="caption"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            color="secondaryText"
            isEndAligned
            style={styles.count}
          >
            {t('backup.restore.phoneColumn')}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            weight="bold"
            isEndAligned
            style={styles.count}
          >
            {t('backup.restore.backupColumn')}
          </Text>
        </Row>
      )}
      {LOG_NAMES.map((logName) => {
        const { labelKey, icon, tone } = LOG_APPEARANCE[logName];
        const name = t(labelKey);
        const backupCount = formatNumber(backupCounts[logName]);
        const phoneCount = phoneCounts && formatNumber(phoneCounts[logName]);
        const label =
          phoneCount && t('backup.restore.comparison', { name, phoneCount, backupCount });
        return (
          <Row key={logName} accessible role="listitem" aria-label={label} gap="sm">
            {!isLargeText && <IconTile icon={icon} tone={tone} size={32} />}
            <Text style={styles.name}>{name}</Text>
            {phoneCount && (
              <Text color="secondaryText" isEndAligned style={styles.count}>
                {phoneCount}
              </Text>
            )}
            <Text weight="bold" isEndAligned style={styles.count}>
              {backupCount}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  count: { flexBasis: '22%' },
});
