import { readFileSync } from 'node:fs';

import { parseProduct } from '@/core/barcode/parseProduct';

/** Parses a recorded Open Food Facts response body. */
export function inspectProduct(filePath: string): unknown[] {
  const record = parseProduct(JSON.parse(readFileSync(filePath, 'utf8')), 'en');
  if (!record) return [{ error: 'not_a_product_response' }];
  return [record.status === 'found' ? { status: record.status, ...record.product } : record];
}
