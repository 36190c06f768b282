import { useId, type ReactElement, type ReactNode } from 'react';

import type { Database } from '@/db/database';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { QueryContent } from '@/features/layout/QueryContent';

import { Sheet } from './Sheet';

interface LoadedSheetProps<Data> {
  /** The title of the sheet that reports a failed load. */
  title: string;
  load(database: Database): Promise<Data>;
  /** Renders the `Sheet`. */
  children(data: Data): ReactElement;
}

/** Loads a form's initial values once for each opening, so they never come from a stale cache. */
export function LoadedSheet<Data>({ title, load, children }: LoadedSheetProps<Data>): ReactNode {
  const query = useDatabaseQuery({ key: ['loadedSheet', useId()], tables: [], load });
  if (query.isPending) return null;
  if (query.isSuccess) return children(query.data);
  return (
    <Sheet title={title}>
      <QueryContent query={query} skeletonHeight={0}>
        {children}
      </QueryContent>
    </Sheet>
  );
}
