import type { Barcode } from '@/core/barcode/barcode';
import type { ProductRecord } from '@/core/barcode/parseProduct';

export type FoodLookupResult =
  | ProductRecord
  /** The server refused the request, or its response was not a product record. */
  | { status: 'busy' }
  | { status: 'timeout' }
  | { status: 'offline' };

export interface FoodLookup {
  /** Never rejects. `languageTag` selects the preferred language of the product's name. */
  findProduct(barcode: Barcode, languageTag: string): Promise<FoodLookupResult>;
}
