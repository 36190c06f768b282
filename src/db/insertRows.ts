import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** With up to 16 columns, a batch stays under SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

type InsertBatch = (values: Record<string, unknown>) => Promise<unknown>;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_ROW_COUNT) }, (_, index) =>
    items.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}

/**
 * Each placeholder is named after its index in the batch's flattened values. Wrapped in `sql`, it
 * takes a driver value as it is, which Drizzle fills in several times faster than a mapped one.
 */
function prepareInsert(
  transaction: Database,
  table: SQLiteTable,
  fields: string[],
  rowCount: number,
): InsertBatch {
  let parameterIndex = 0;
  const placeholderRows: SQLiteInsertValue<SQLiteTable>[] = Array.from({ length: rowCount }, () =>
    Object.fromEntries(
      fields.map((field) => [field, sql`${sql.placeholder(String(parameterIndex++))}`]),
    ),
  );
  const statement = transaction.insert(table).values(placeholderRows).prepare();
  return (values) => statement.run(values);
}

/**
 * Inserts `rows` in order, with few native calls. Full batches share one prepared statement, because
 * Drizzle takes longer to build a statement than SQLite takes to run it.
 */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onBatchInserted?: (rowCount: number) => void,
): Promise<void> {
  const columns = getTableColumns(table);
  const fields = Object.keys(columns);
  const insertsByRowCount: Record<number, InsertBatch> = {};
  for (const batch of splitIntoBatches(rows)) {
    const values: Record<number, unknown> = {};
    let parameterIndex = 0;
    for (const row of batch) {
      for (const field of fields) {
        values[parameterIndex++] =
          row[field] === null ? null : columns[field].mapToDriverValue(row[field]);
      }
    }
    insertsByRowCount[batch.length] ??= prepareInsert(transaction, table, fields, batch.length);
    await insertsByRowCount[batch.length](values);
    onBatchInserted?.(batch.length);
  }
}
