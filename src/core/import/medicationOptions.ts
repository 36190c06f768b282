import type { Medication, MedicationForm } from '../entities';
import { MAX_NAME_LENGTH } from '../limits';
import { DAYS_PER_WEEK } from '../localDate';
import { splitWords } from './splitWords';
import { findProduct, INGREDIENTS, PRODUCTS, type Product } from '../medication/catalog';

/** A medication that imported doses can belong to. */
export type MedicationOption = Pick<Medication, 'brand' | 'form' | 'genericName' | 'intervalDays'>;

function toOption({ brand, form, ingredient, intervalDays }: Product): MedicationOption {
  return { brand, form, genericName: ingredient, intervalDays };
}

export function isSameMedication(first: MedicationOption, second: MedicationOption): boolean {
  return first.form === second.form && first.brand.toLowerCase() === second.brand.toLowerCase();
}

/**
 * Returns what a file's medication name can mean. A brand has one meaning. An ingredient can be any
 * product that contains it, or a compounded medication: one of `medications`, or else a new one.
 */
export function listMedicationOptions(
  name: string,
  form: MedicationForm,
  medications: readonly Medication[],
): MedicationOption[] {
  const words = splitWords(name.replace(/[®™]/g, ''));
  const brandProducts = PRODUCTS.filter(({ brand }) => words.includes(brand.toLowerCase()));
  const brandProduct = brandProducts.find((product) => product.form === form) ?? brandProducts[0];
  if (brandProduct) return [toOption(brandProduct)];

  const genericName = INGREDIENTS.find((ingredient) => words.includes(ingredient)) ?? '';
  const intervalDays = form === 'pill' ? 1 : DAYS_PER_WEEK;
  const newOption = { brand: name.slice(0, MAX_NAME_LENGTH), form, genericName, intervalDays };
  const products = PRODUCTS.filter(
    (product) => product.ingredient === genericName && product.form === form,
  );
  const compoundedMedication = medications.find(
    (medication) =>
      !findProduct(medication) &&
      medication.form === form &&
      medication.genericName === genericName,
  );
  if (!genericName) return [newOption];
  return [...products.map(toOption), compoundedMedication ?? newOption];
}
