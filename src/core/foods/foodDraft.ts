import type { Food } from '../entities';
import type { ServingNutrition } from '../meals/nutrition';
import { roundToDecimals } from '../numbers';

/** The amount, in g or mL, that the figures of a draft with `amountUnit` describe. */
export const REFERENCE_AMOUNT = 100;

/** A food that can be logged. It has an `id` only if it is already stored. */
export type FoodDetails = Pick<Food, 'name' | 'kcalPerServing' | 'proteinGPerServing'> &
  Partial<Pick<Food, 'id' | 'servingLabel' | 'barcode' | 'catalogId'>>;

/** The prefilled values of the meal form. A stored `Food` is a valid draft. */
export interface FoodDraft extends Partial<Omit<FoodDetails, keyof ServingNutrition>> {
  kcalPerServing?: number | null;
  proteinGPerServing?: number | null;
  /** Set when the figures are per 100 g or 100 mL. The form then asks for an amount. */
  amountUnit?: 'g' | 'ml';
}

/** Converts figures per `REFERENCE_AMOUNT` to those of one serving of `amount`. */
export function scaleToAmount(reference: ServingNutrition, amount: number): ServingNutrition {
  const factor = amount / REFERENCE_AMOUNT;
  return {
    kcalPerServing: roundToDecimals(reference.kcalPerServing * factor, 0),
    proteinGPerServing: roundToDecimals(reference.proteinGPerServing * factor, 1),
  };
}

/** Renaming a draft makes it another food, unless a barcode identifies it. */
export function applyDraftEdits(draft: FoodDraft, edits: FoodDetails): FoodDetails {
  const { id, barcode, catalogId, servingLabel } = draft;
  const isSameFood = !!barcode || edits.name === draft.name;
  return { ...(isSameFood && { id, barcode, catalogId }), servingLabel, ...edits };
}
