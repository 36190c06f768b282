import type { TFunction } from 'i18next';

import type { Units } from '@/core/entities';
import { roundToDecimals } from '@/core/numbers';
import { convertCmToFeetAndInches, convertKgToUnits, convertMlToUnits } from '@/core/units';

const ML_PER_L = 1000;
/** A dose is never rounded; this only hides floating-point error. */
const DOSE_DECIMAL_COUNT = 6;

export interface QuantityFormatters {
  /** "kg" or "lb". */
  weightUnit: string;
  /** "mL" or "fl oz". */
  volumeUnit: string;
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Without group separators, for the text of an input. */
  formatInputNumber(value: number, maxDecimalCount?: number): string;
  /** Joins a formatted number and a translated unit. */
  formatQuantity(value: string, unit: string): string;
  /** Takes a ratio: 0.92 gives "92%". */
  formatPercent(ratio: number, maxDecimalCount?: number): string;
  /** "88.4", in the user's unit. */
  formatWeightValue(weightKg: number): string;
  /** "88.4 kg" */
  formatWeight(weightKg: number): string;
  /** "−0.5", in the user's unit. */
  formatWeightChangeValue(changeKg: number): string;
  /** "−0.5 kg" */
  formatWeightChange(changeKg: number): string;
  /** "250 mL", "1.25 L" or "42 fl oz". */
  formatVolume(ml: number): string;
  /** "0.25" */
  formatDoseValue(doseMg: number): string;
  /** "0.25 mg" */
  formatDose(doseMg: number): string;
  /** "54 g" */
  formatGrams(grams: number): string;
  /** "1,020 kcal" */
  formatKcal(kcal: number): string;
  /** "168 cm" or "5 ft 6 in". */
  formatHeight(heightCm: number): string;
}

export function createQuantityFormatters(
  t: TFunction,
  localeTag: string,
  units: Units,
): QuantityFormatters {
  // Constructing an Intl formatter is slow on Hermes.
  const formatsByOptions = new Map<string, Intl.NumberFormat>();
  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = formatsByOptions.get(cacheKey) ?? new Intl.NumberFormat(localeTag, options);
    formatsByOptions.set(cacheKey, format);
    // Hermes on iOS rounds a half to the even digit, so 22.5 would differ from other platforms.
    const decimalCount =
      (options.maximumFractionDigits ?? 0) + (options.style === 'percent' ? 2 : 0);
    return format.format(Math.sign(value) * roundToDecimals(Math.abs(value), decimalCount));
  }

  const weightUnit = t(`units.${units}`);
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    formatWithOptions(value, { maximumFractionDigits });
  const formatQuantity = (value: string, unit: string): string =>
    t('units.quantity', { value, unit });
  const formatDoseValue = (doseMg: number): string => formatNumber(doseMg, DOSE_DECIMAL_COUNT);
  const formatWeightValue = (weightKg: number): string =>
    formatWithOptions(convertKgToUnits(weightKg, units), {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });

  function formatWeightChangeValue(changeKg: number): string {
    const magnitude = formatWeightValue(Math.abs(changeKg));
    if (roundToDecimals(Math.abs(convertKgToUnits(changeKg, units)), 1) === 0) return magnitude;
    return t(changeKg < 0 ? 'units.negative' : 'units.positive', { value: magnitude });
  }

  function formatVolume(ml: number): string {
    if (units === 'lb')
      return formatQuantity(formatNumber(convertMlToUnits(ml, units)), t('units.flOz'));
    if (ml < ML_PER_L) return formatQuantity(formatNumber(ml), t('units.ml'));
    return formatQuantity(formatNumber(ml / ML_PER_L, 2), t('units.l'));
  }

  function formatHeight(heightCm: number): string {
    if (units === 'kg') return formatQuantity(formatNumber(heightCm), t('units.cm'));
    const { feet, inches } = convertCmToFeetAndInches(heightCm);
    return `${formatQuantity(formatNumber(feet), t('units.ft'))} ${formatQuantity(formatNumber(inches), t('units.in'))}`;
  }

  return {
    weightUnit,
    volumeUnit: t(units === 'lb' ? 'units.flOz' : 'units.ml'),
    formatNumber,
    formatQuantity,
    formatDoseValue,
    formatWeightValue,
    formatWeightChangeValue,
    formatVolume,
    formatHeight,
    formatInputNumber: (value, maximumFractionDigits = DOSE_DECIMAL_COUNT) =>
      formatWithOptions(value, { maximumFractionDigits, useGrouping: false }),
    formatPercent: (ratio, maximumFractionDigits = 0) =>
      formatWithOptions(ratio, { style: 'percent', maximumFractionDigits }),
    formatWeight: (weightKg) => formatQuantity(formatWeightValue(weightKg), weightUnit),
    formatWeightChange: (changeKg) => formatQuantity(formatWeightChangeValue(changeKg), weightUnit),
    formatDose: (doseMg) => formatQuantity(formatDoseValue(doseMg), t('units.mg')),
    formatGrams: (grams) => formatQuantity(formatNumber(grams), t('units.g')),
    formatKcal: (kcal) => formatQuantity(formatNumber(kcal), t('units.kcal')),
  };
}
