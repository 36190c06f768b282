import type { Food } from '../entities';

/** The prefilled values of the meal form. A stored `Food` is a valid draft. */
export interface FoodDraft extends Partial<Omit<Food, 'useCount' | 'lastUsedAt'>> {
  /** Set when the figures are per 100 g or 100 mL. The form then asks for an amount. */
  amountUnit?: 'g' | 'ml';
}
