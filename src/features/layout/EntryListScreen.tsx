import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import type { ButtonProps } from '@/design/Button';
import { Column, Divider } from '@/design/layout';
import { ListRow, type ListRowProps } from '@/design/ListRow';
import { SwipeToDelete } from '@/design/SwipeToDelete';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { RecentEntries } from '@/features/data/useRecentEntriesQuery';
import { useFormatters } from '@/i18n/useFormatters';

import { QueryContent } from './QueryContent';
import { ScreenFrame, useContentPadding } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface DatedEntry {
  id: string;
  localDate: LocalDate;
}

interface EntryListScreenProps<Entry> extends ScreenHeaderProps {
  entries: RecentEntries<Entry>;
  /** The floating button. It is hidden while `emptyState` shows. */
  addAction: ButtonProps;
  /** Cards above the list. */
  header?: ReactNode;
  emptyState: ReactNode;
  getRowProps(entry: Entry): ListRowProps;
  onDelete(entry: Entry): void;
}

function isSameMonth(first: DatedEntry, second: DatedEntry | undefined): boolean {
  return (
    first.localDate.slice(0, 'YYYY-MM'.length) === second?.localDate.slice(0, 'YYYY-MM'.length)
  );
}

/** A log, newest first, in one card for each month. Each row can be swiped to delete. */
export function EntryListScreen<Entry extends DatedEntry>({
  entries,
  addAction,
  header,
  emptyState,
  getRowProps,
  onDelete,
  ...headerProps
}: EntryListScreenProps<Entry>): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const rows = entries.query.isSuccess ? entries.query.data : [];
  const padding = useContentPadding(rows.length > 0);

  function renderRow({ item: entry, index }: { item: Entry; index: number }): ReactElement {
    const isFirst = !isSameMonth(entry, rows[index - 1]);
    const isLast = !isSameMonth(entry, rows[index + 1]);
    return (
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {isFirst && (
          <Text role="heading" variant="heading" style={styles.month}>
            {formatDate(entry.localDate, 'monthYear')}
          </Text>
        )}
        <Divider />
        <SwipeToDelete onDelete={() => onDelete(entry)}>
          <ListRow {...getRowProps(entry)} />
        </SwipeToDelete>
      </View>
    );
  }

  return (
    <ScreenFrame {...headerProps} floatingAction={rows.length > 0 ? addAction : undefined}>
      <FlashList
        data={rows}
        keyExtractor={(entry) => entry.id}
        renderItem={renderRow}
        onEndReached={entries.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListEmptyComponent={
          <QueryContent query={entries.query} skeletonHeight={320}>
            {() => <View style={!header && styles.loneEmptyState}>{emptyState}</View>}
          </QueryContent>
        }
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors, mode }) => ({
  header: { marginBottom: spacing.md },
  loneEmptyState: { marginTop: '25%' },
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: mode === 'dark' ? colors.border : colors.surface,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    paddingBottom: spacing.sm,
    marginBottom: spacing.md,
  },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.md },
}));
