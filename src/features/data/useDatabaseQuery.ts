import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Database, TableName } from '@/db/database';
import { useServices } from '@/services/useServices';

interface DatabaseQueryOptions<Data> {
  /** A unique name, then each value that `load` depends on. */
  key: readonly [name: string, ...parameters: unknown[]];
  /** Each table that `load` reads. A write to one of them loads the data again. */
  tables: readonly TableName[];
  /** Must not resolve to undefined. */
  load: (database: Database) => Promise<Data>;
  /** Shows the data of the previous `key` while the next one loads. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

export function useDatabaseQuery<Data>({
  key,
  tables,
  load,
  keepsPreviousData,
  isEnabled,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => load(database),
    meta: { tables },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
