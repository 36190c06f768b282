import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '@/design/colors';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useIsNarrow } from '@/design/textSpace';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';

const DASH = '–';
/** The columns share a phone's width, so their text cannot grow as far as other text. */
const MAX_FONT_SCALE = 1.3;

export interface FigureCell {
  /** Null shows a dash. */
  text: string | null;
  isBold?: boolean;
  bar?: { ratio: number; tone: Tone };
}

export interface FigureRow {
  key: string;
  title: string;
  /** Small lines under `title`. */
  details?: string[];
  cells: FigureCell[];
}

export interface FigureColumn {
  header: string;
  /** Relative to the other columns. */
  flex: number;
}

interface FigureTableProps {
  /** The first one holds the rows' titles. */
  columns: FigureColumn[];
  rows: FigureRow[];
}

/** A screen reader gets each row as one phrase, since a phone has no table navigation. */
export function FigureTable({ columns, rows }: FigureTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  // In a narrow window the titles take their own line, which leaves the width to the figures.
  const titleStyle = isNarrow ? styles.titleLine : { flex: columns[0].flex };
  const describeRow = ({ title, details = [], cells }: FigureRow): string => {
    const values = cells.map(
      ({ text }, index) => `${columns[index + 1].header}: ${text ?? t('insights.noValue')}`,
    );
    return [title, ...details, ...values].join(', ');
  };
  return (
    <View role="table">
      <Row accessible role="row" gap="sm" align="flex-end" wraps style={styles.headerRow}>
        {columns.map(({ header, flex }, index) => (
          <Text
            key={header}
            role="columnheader"
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isEndAligned={index > 0}
            style={index === 0 ? titleStyle : { flex }}
          >
            {header}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <Row
          key={row.key}
          accessible
          role="row"
          aria-label={describeRow(row)}
          gap="sm"
          wraps
          style={styles.row}
        >
          <View role="rowheader" style={titleStyle}>
            <Text variant="caption" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {row.title}
            </Text>
            {row.details?.map((detail) => (
              <Text key={detail} variant="micro" color="secondaryText">
                {detail}
              </Text>
            ))}
          </View>
          {row.cells.map((cell, index) => (
            <Cell key={index} {...cell} flex={columns[index + 1].flex} />
          ))}
        </Row>
      ))}
    </View>
  );
}

function Cell({ text, isBold, bar, flex }: FigureCell & { flex: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column role="cell" gap="xs" style={{ flex }}>
      <Text
        variant="caption"
        weight={isBold ? 'bold' : 'regular'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isEndAligned
        style={styles.figure}
      >
        {text ?? DASH}
      </Text>
      {bar && (
        <View aria-hidden>
          <ProgressBar {...bar} label={text ?? DASH} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleLine: { width: '100%' },
  headerRow: { paddingBottom: spacing.sm },
  row: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
  figure: { fontVariant: ['tabular-nums'] },
}));
