import type { TFunction } from 'i18next';

import type { Units } from '@/core/entities';

import {
  createDateFormatters,
  type DateFormatOptions,
  type DateFormatters,
} from './dateFormatters';
import { createQuantityFormatters, type QuantityFormatters } from './quantityFormatters';

export interface FormatOptions extends DateFormatOptions {
  units: Units;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
}

export type Formatters = FormatOptions & DateFormatters & QuantityFormatters;

export function createFormatters(t: TFunction, options: FormatOptions): Formatters {
  return {
    ...options,
    ...createDateFormatters(t, options),
    ...createQuantityFormatters(t, options.localeTag, options.units),
  };
}
