import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database, TableName } from '@/db/database';

import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 40;

export interface RecentEntries<Entry> {
  query: UseQueryResult<Entry[]>;
  loadMore(): void;
}

/** Loads the newest entries of a log, one more page for each call of `loadMore`. */
export function useRecentEntriesQuery<Entry>(
  name: string,
  tables: readonly TableName[],
  listRecent: (database: Database, limit: number) => Promise<Entry[]>,
): RecentEntries<Entry> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: [name, limit],
    tables,
    load: (database) => listRecent(database, limit),
    keepsPreviousData: true,
  });
  return {
    query,
    loadMore() {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
