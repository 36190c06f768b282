import { LIMITS } from '../limits';

export const INGREDIENTS = [
  'semaglutide',
  'tirzepatide',
  'liraglutide',
  'dulaglutide',
  'orforglipron',
] as const;
export type Ingredient = (typeof INGREDIENTS)[number];

/** A brand in one form. Strengths and intervals are those of the US labels. */
export interface Product {
  brand: string;
  form: 'injection' | 'pill';
  ingredient: Ingredient;
  intervalDays: number;
  strengthsMg: readonly number[];
}

type ProductKey = Pick<Product, 'brand' | 'form'>;

const TIRZEPATIDE_STRENGTHS_MG = [2.5, 5, 7.5, 10, 12.5, 15];

// prettier-ignore
export const PRODUCTS: readonly Product[] = [
  { brand: 'Ozempic', form: 'injection', ingredient: 'semaglutide', intervalDays: 7, strengthsMg: [0.25, 0.5, 1, 2] },
  { brand: 'Wegovy', form: 'injection', ingredient: 'semaglutide', intervalDays: 7, strengthsMg: [0.25, 0.5, 1, 1.7, 2.4, 7.2] },
  { brand: 'Mounjaro', form: 'injection', ingredient: 'tirzepatide', intervalDays: 7, strengthsMg: TIRZEPATIDE_STRENGTHS_MG },
  { brand: 'Zepbound', form: 'injection', ingredient: 'tirzepatide', intervalDays: 7, strengthsMg: TIRZEPATIDE_STRENGTHS_MG },
  { brand: 'Saxenda', form: 'injection', ingredient: 'liraglutide', intervalDays: 1, strengthsMg: [0.6, 1.2, 1.8, 2.4, 3] },
  { brand: 'Victoza', form: 'injection', ingredient: 'liraglutide', intervalDays: 1, strengthsMg: [0.6, 1.2, 1.8] },
  { brand: 'Trulicity', form: 'injection', ingredient: 'dulaglutide', intervalDays: 7, strengthsMg: [0.75, 1.5, 3, 4.5] },
  { brand: 'Rybelsus', form: 'pill', ingredient: 'semaglutide', intervalDays: 1, strengthsMg: [3, 7, 14] },
  { brand: 'Wegovy', form: 'pill', ingredient: 'semaglutide', intervalDays: 1, strengthsMg: [1.5, 4, 9, 25] },
  { brand: 'Ozempic', form: 'pill', ingredient: 'semaglutide', intervalDays: 1, strengthsMg: [1.5, 4, 9] },
  { brand: 'Foundayo', form: 'pill', ingredient: 'orforglipron', intervalDays: 1, strengthsMg: [0.8, 2.5, 5.5, 9, 14.5, 17.2] },
];

export const MAX_LABELLED_DOSE_MG = Math.max(...PRODUCTS.flatMap((product) => product.strengthsMg));

/** Returns undefined for a compounded or other medication. */
export function findProduct({ brand, form }: ProductKey): Product | undefined {
  return PRODUCTS.find((product) => product.brand === brand && product.form === form);
}

export function isDoseAccepted(doseMg: number, medication: ProductKey): boolean {
  const isInRange = doseMg >= LIMITS.doseMg.min && doseMg <= LIMITS.doseMg.max;
  return isInRange || (findProduct(medication)?.strengthsMg.includes(doseMg) ?? false);
}
