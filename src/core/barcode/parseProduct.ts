import * as z from 'zod';

import { LIMITS, MAX_NAME_LENGTH } from '../limits';
import { roundToDecimals } from '../numbers';
import { parseNumber } from '../parseNumber';

export interface Product {
  /** Empty when the record has no name. */
  name: string;
  kcalPerServing: number;
  proteinGPerServing: number;
  /** The serving as the label words it, such as "1 can (355 ml)". */
  servingLabel: string | null;
  /** Set when the record has no serving size: the figures are then per 100 of this unit. */
  amountUnit: 'g' | 'ml' | null;
  /** True when the figures describe the product after preparation. */
  isPrepared: boolean;
}

export type ProductRecord =
  | { status: 'found'; product: Product }
  | { status: 'not_found' }
  | { status: 'incomplete'; name: string };

type Fields = Record<string, unknown>;

interface Figures {
  kcal: number;
  proteinG: number;
}

const KJ_PER_KCAL = 4.184;
const MAX_KCAL_PER_100G = 900;
const MAX_PROTEIN_G_PER_100G = 100;

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});
const responseSchema = z.object({
  status: z.literal([0, 1, '0', '1']).transform(Number),
  product: fieldsSchema,
});

/** Older records store numbers as strings. Returns null for a missing or negative value. */
function readNumber(value: unknown): number | null {
  const number = typeof value === 'string' ? parseNumber(value) : value;
  return typeof number === 'number' && number >= 0 ? number : null;
}

function readText(value: unknown): string {
  return typeof value === 'string' ? value.trim().slice(0, MAX_NAME_LENGTH) : '';
}

/** The fields that can hold a product's name, most preferred first. */
export function listNameFields(languageTag: string): string[] {
  const [languageCode] = languageTag.split('-');
  return [
    ...new Set([`product_name_${languageCode}`, 'product_name', 'product_name_en', 'brands']),
  ];
}

/** `energy_*` is in kJ, even in a record whose `energy_unit` says kcal. */
function readKcal(nutriments: Fields, suffix: string): number | null {
  const kj =
    readNumber(nutriments[`energy-kj${suffix}`]) ?? readNumber(nutriments[`energy${suffix}`]);
  return readNumber(nutriments[`energy-kcal${suffix}`]) ?? (kj === null ? null : kj / KJ_PER_KCAL);
}

function readFigures(nutriments: Fields, suffix: string): Figures | null {
  const kcal = readKcal(nutriments, suffix);
  const proteinG = readNumber(nutriments[`proteins${suffix}`]);
  return kcal === null || proteinG === null ? null : { kcal, proteinG };
}

function scaleFigures({ kcal, proteinG }: Figures, factor: number): Figures {
  return { kcal: kcal * factor, proteinG: proteinG * factor };
}

function isPlausible(serving: Figures, per100g: Figures | null): boolean {
  return (
    serving.kcal <= LIMITS.kcalPerServing.max &&
    serving.proteinG <= LIMITS.proteinGPerServing.max &&
    (per100g === null ||
      (per100g.kcal <= MAX_KCAL_PER_100G && per100g.proteinG <= MAX_PROTEIN_G_PER_100G))
  );
}

function readAmountUnit(fields: Fields): 'g' | 'ml' {
  return fields.nutrition_data_per === '100ml' || fields.serving_quantity_unit === 'ml'
    ? 'ml'
    : 'g';
}

/** Reads one set of figures, as sold or as prepared. Returns null if the set is missing. */
function readRecord(fields: Fields, name: string, isPrepared: boolean): ProductRecord | null {
  const nutriments = fieldsSchema.parse(fields.nutriments);
  const prefix = isPrepared ? '_prepared' : '';
  const perServing = readFigures(nutriments, `${prefix}_serving`);
  const per100g = readFigures(nutriments, `${prefix}_100g`);
  const servingQuantity = readNumber(fields.serving_quantity) || null;

  const serving = perServing ?? (per100g && scaleFigures(per100g, (servingQuantity ?? 100) / 100));
  if (!serving) return null;
  const density =
    per100g ?? (servingQuantity ? scaleFigures(serving, 100 / servingQuantity) : null);
  if (!isPlausible(serving, density)) return { status: 'incomplete', name };

  const hasServing = perServing !== null || servingQuantity !== null;
  return {
    status: 'found',
    product: {
      name,
      kcalPerServing: roundToDecimals(serving.kcal, 1),
      proteinGPerServing: roundToDecimals(serving.proteinG, 2),
      servingLabel: (hasServing && readText(fields.serving_size)) || null,
      amountUnit: hasServing ? null : readAmountUnit(fields),
      isPrepared,
    },
  };
}

/** Parses the JSON of an Open Food Facts v2 product response. Returns null for any other JSON. */
export function parseProduct(body: unknown, languageTag: string): ProductRecord | null {
  const response = responseSchema.safeParse(body);
  if (!response.success) return null;
  const { status, product: fields } = response.data;
  if (status === 0) return { status: 'not_found' };

  const name =
    listNameFields(languageTag)
      .map((field) => readText(fields[field]))
      .find(Boolean) ?? '';
  return (
    readRecord(fields, name, false) ??
    readRecord(fields, name, true) ?? { status: 'incomplete', name }
  );
}
