import fc from 'fast-check';

import { foodSchema } from '../../entities';
import { parseProduct, type Product, type ProductRecord } from '../parseProduct';

const PER_100G = { 'energy-kcal_100g': 400, proteins_100g: 20 };
const PER_SERVING = { 'energy-kcal_serving': 100, proteins_serving: 17 };
const PREPARED = { 'energy-kcal_prepared_100g': 76, proteins_prepared_100g: 3.8 };

function parseRecord(nutriments: unknown, fields = {}, languageTag = 'en'): ProductRecord | null {
  return parseProduct({ status: 1, product: { nutriments, ...fields } }, languageTag);
}

function parseFound(...parameters: Parameters<typeof parseRecord>): Product | undefined {
  const record = parseRecord(...parameters);
  return record?.status === 'found' ? record.product : undefined;
}

describe('figures', () => {
  test('per-serving values take precedence', () => {
    expect(parseFound({ ...PER_100G, ...PER_SERVING }, { serving_size: '170 g' })).toMatchObject({
      kcalPerServing: 100,
      proteinGPerServing: 17,
      servingLabel: '170 g',
      amountUnit: null,
    });
  });

  test('regression 15: per-100 g values are scaled to the serving quantity', () => {
    expect(parseFound(PER_100G, { serving_quantity: 30 })).toMatchObject({
      kcalPerServing: 120,
      proteinGPerServing: 6,
      amountUnit: null,
    });
  });

  test.each([undefined, 0, ''])('regression 15: serving quantity %p offers 100 g', (quantity) => {
    expect(
      parseFound(PER_100G, { serving_quantity: quantity, serving_size: '1 jar' }),
    ).toMatchObject({ kcalPerServing: 400, servingLabel: null, amountUnit: 'g' });
  });

  test('a drink without a serving is offered as 100 mL', () => {
    expect(parseFound(PER_100G, { nutrition_data_per: '100ml' })?.amountUnit).toBe('ml');
  });

  test('energy without a kcal key is converted from kJ, whatever energy_unit says', () => {
    const nutriments = { energy_100g: 418.4, energy_unit: 'kcal', proteins_100g: 1 };
    expect(parseFound(nutriments)?.kcalPerServing).toBe(100);
  });

  test('prepared values are used when they are the only complete set', () => {
    expect(parseFound({ ...PREPARED, proteins_100g: 20 })).toMatchObject({
      kcalPerServing: 76,
      proteinGPerServing: 3.8,
      isPrepared: true,
    });
  });

  test('values as sold take precedence over prepared values', () => {
    expect(parseFound({ ...PREPARED, ...PER_100G })).toMatchObject({
      kcalPerServing: 400,
      isPrepared: false,
    });
  });

  test('values of two sets are never mixed', () => {
    expect(parseRecord({ 'energy-kcal_serving': 100, proteins_100g: 20 })?.status).toBe(
      'incomplete',
    );
  });

  test('regression 17: a number in a string is read', () => {
    expect(parseFound({ ...PER_100G, proteins_100g: '7.2' })?.proteinGPerServing).toBe(7.2);
  });

  test('regression 17: 0 is a value', () => {
    expect(parseFound({ ...PER_SERVING, proteins_serving: 0 })?.proteinGPerServing).toBe(0);
  });

  test.each([
    { 'energy-kcal_100g': 2297 },
    { proteins_100g: 101 },
    { proteins_100g: '' },
    { proteins_100g: -1 },
  ])('regression 17: %j is incomplete', (override) => {
    expect(parseRecord({ ...PER_100G, ...override })?.status).toBe('incomplete');
  });

  test('a serving with more protein than its weight is incomplete', () => {
    expect(parseRecord(PER_SERVING, { serving_quantity: 10 })?.status).toBe('incomplete');
  });
});

describe('name', () => {
  test.each([
    [{ product_name_pt: 'Iogurte', product_name: 'Yaourt' }, 'Iogurte'],
    [{ product_name_pt: ' ', product_name: 'Yaourt', product_name_en: 'Yogurt' }, 'Yaourt'],
    [{ product_name: '', product_name_en: 'Yogurt', brands: 'Dairy' }, 'Yogurt'],
    [{ brands: 'Dairy' }, 'Dairy'],
    [{}, ''],
  ])('%j in Brazilian Portuguese is "%s"', (fields, expectedName) => {
    expect(parseFound(PER_SERVING, fields, 'pt-BR')?.name).toBe(expectedName);
  });

  test('an incomplete record keeps its name for manual entry', () => {
    expect(parseRecord(undefined, { product_name: 'Crackers' })).toEqual({
      status: 'incomplete',
      name: 'Crackers',
    });
  });
});

test('status 0 is not found', () => {
  expect(parseProduct({ status: 0 }, 'en')).toEqual({ status: 'not_found' });
});

test.each([null, [], {}, 'text'])('%j is not a product response', (body) => {
  expect(parseProduct(body, 'en')).toBeNull();
});

test('a product parsed from arbitrary values is always a valid food', () => {
  const values = fc.oneof(
    fc.nat(400),
    fc.double(),
    fc.double().map(String),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const keys = [...Object.keys({ ...PER_100G, ...PER_SERVING, ...PREPARED }), 'energy_100g'];
  const nutriments = fc.record(Object.fromEntries(keys.map((key) => [key, values])));
  const fields = fc.record({
    serving_quantity: values,
    serving_size: fc.string({ maxLength: 200, size: 'max' }),
  });
  const schema = foodSchema.pick({
    kcalPerServing: true,
    proteinGPerServing: true,
    servingLabel: true,
  });
  fc.assert(
    fc.property(nutriments, fields, (nutrimentValues, fieldValues) => {
      const product = parseFound(nutrimentValues, fieldValues);
      fc.pre(product !== undefined);
      expect(schema.safeParse(product).error).toBeUndefined();
    }),
  );
});
