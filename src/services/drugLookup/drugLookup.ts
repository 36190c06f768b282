import type { Ingredient } from '@/core/medication/catalog';

/** RxNorm concept ids. An ingredient that RxNorm does not know has no entry. */
export type RxcuiTable = Partial<Record<Ingredient, string>>;

export type DrugLookupResult =
  { status: 'found'; rxcuis: RxcuiTable } | { status: 'unavailable'; cause: unknown };

export interface DrugLookup {
  /** Takes no parameter, so a request cannot reveal the user's medication or text. Never rejects. */
  findRxcuis(): Promise<DrugLookupResult>;
}
