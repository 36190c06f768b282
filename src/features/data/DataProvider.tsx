import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { TableName } from '@/db/database';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly TableName[] };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    defaultOptions: {
      // The data is local: it is available offline and goes stale only when a table is written.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides the query cache, and invalidates each query that reads a table that was written. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { database } = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      database.subscribeToChanges(async (writtenTables) => {
        const filters: QueryFilters = {
          predicate: ({ meta }) => meta?.tables?.some((table) => writtenTables.has(table)) ?? false,
        };
        // Invalidation alone does not restart a first load, which may have read rows before the write.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
