export interface SampleProduct {
  code: string;
  /** Names the barcode's button in the fake camera. */
  label: string;
  /** The `product` object of an Open Food Facts response, or null for an unknown code. */
  fields: Record<string, unknown> | null;
}

function buildPerServing(
  code: string,
  name: string,
  servingSize: string,
  kcal: number,
  proteinG: number,
): SampleProduct {
  const nutriments = { 'energy-kcal_serving': kcal, proteins_serving: proteinG };
  return {
    code,
    label: name,
    fields: { product_name: name, serving_size: servingSize, nutriments },
  };
}

/** Invented products, one for each shape of record that the scanner handles. */
export const SAMPLE_PRODUCTS: readonly SampleProduct[] = [
  buildPerServing('0123456789012', 'Greek yogurt', '170 g', 100, 17),
  buildPerServing('0042563008123', 'Protein shake', '1 bottle (330 ml)', 160, 30),
  {
    code: '2000000000015',
    label: 'Protein bar',
    fields: {
      product_name: 'Protein bar',
      serving_size: '30 g',
      serving_quantity: 30,
      nutriments: { 'energy-kcal_100g': 400, proteins_100g: 20 },
    },
  },
  {
    code: '2000000000022',
    label: 'Cottage cheese',
    fields: {
      product_name: 'Cottage cheese',
      nutriments: { 'energy-kcal_100g': 84, proteins_100g: '11' },
    },
  },
  {
    code: '2000000000039',
    label: 'No name',
    fields: { nutriments: { energy_serving: 502, proteins_serving: 0 } },
  },
  { code: '2000000000046', label: 'No nutrition', fields: { product_name: 'Rye crackers' } },
  { code: '2000000000053', label: 'Unknown code', fields: null },
];
