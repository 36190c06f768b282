import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type * as schema from './schema';

export type SqlValue = string | number | null;
/** Executes one statement and returns each row as an array of column values. */
export type ExecuteSql = (statement: string, parameters: SqlValue[]) => Promise<unknown[][]>;
export type TableName = (typeof schema)[keyof typeof schema]['_']['name'];
export type ChangeListener = (tableNames: ReadonlySet<TableName>) => void;

/** The database or an open transaction. A transaction opened inside another is a savepoint. */
export type Database = Omit<SqliteRemoteDatabase, 'batch'>;

export type ObservableDatabase = Database & {
  /** Calls `listener` after each committed write. Returns the function that unsubscribes. */
  subscribeToChanges(listener: ChangeListener): () => void;
};

const ROLLBACK_PATTERN = /^rollback/i;
const WRITE_STATEMENT_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

function createDrizzle(executeSql: ExecuteSql): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await executeSql(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/**
 * Serializes statements and transactions on one connection, and reports the tables that they write.
 * A transaction callback must use its `transaction` parameter: using the outer database deadlocks.
 */
export function createDatabase(executeSql: ExecuteSql): ObservableDatabase {
  const listeners = new Set<ChangeListener>();
  let writtenTableNames = new Set<TableName>();
  let queueTail: Promise<unknown> = Promise.resolve();

  const executeAndRecord: ExecuteSql = (statement, parameters) => {
    // After a full disk, SQLite has already rolled back. A second failure would hide the first.
    if (ROLLBACK_PATTERN.test(statement)) return executeSql(statement, parameters).catch(() => []);
    const tableName = WRITE_STATEMENT_PATTERN.exec(statement)?.[1];
    if (tableName) writtenTableNames.add(tableName as TableName);
    return executeSql(statement, parameters);
  };

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const resultPromise = queueTail.then(async () => {
      writtenTableNames = new Set();
      const result = await operation();
      if (writtenTableNames.size > 0) listeners.forEach((listener) => listener(writtenTableNames));
      return result;
    });
    // The caller receives the rejection through `resultPromise`; the queue only continues.
    queueTail = resultPromise.catch(() => undefined);
    return resultPromise;
  }

  const unlockedDatabase = createDrizzle(executeAndRecord);
  const database = createDrizzle((statement, parameters) =>
    runExclusive(() => executeAndRecord(statement, parameters)),
  );
  database.transaction = (callback, config) =>
    runExclusive(() => unlockedDatabase.transaction(callback, config));

  return Object.assign(database, {
    subscribeToChanges(listener: ChangeListener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  });
}
