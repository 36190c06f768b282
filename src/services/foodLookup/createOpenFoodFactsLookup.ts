import { listNameFields, parseProduct } from '@/core/barcode/parseProduct';

import type { FoodLookup, FoodLookupResult } from './foodLookup';

export interface OpenFoodFactsOptions {
  baseUrl: string;
  /** Open Food Facts requires the form `AppName/Version (contact)`. */
  userAgent: string;
  /** Covers the whole lookup, including the second request for a UPC-E code. */
  timeoutMs: number;
}

/** Version 3.5 replaces `nutriments`, which `parseProduct` reads. */
const API_VERSION = 'v2';
const FIGURE_FIELDS = [
  'serving_size',
  'serving_quantity',
  'serving_quantity_unit',
  'nutrition_data_per',
  'nutriments',
];
const HTTP_NOT_FOUND = 404;

async function readResponse(response: Response, languageTag: string): Promise<FoodLookupResult> {
  if (response.status === HTTP_NOT_FOUND) return { status: 'not_found' };
  if (!response.ok) return { status: 'busy' };
  return parseProduct(JSON.parse(await response.text()), languageTag) ?? { status: 'busy' };
}

export function createOpenFoodFactsLookup(options: OpenFoodFactsOptions): FoodLookup {
  function requestProduct(
    code: string,
    languageTag: string,
    signal: AbortSignal,
  ): Promise<Response> {
    const fields = [...listNameFields(languageTag), ...FIGURE_FIELDS].map(encodeURIComponent);
    return fetch(
      `${options.baseUrl}/api/${API_VERSION}/product/${code}.json?fields=${fields.join(',')}`,
      {
        headers: { 'User-Agent': options.userAgent, Accept: 'application/json' },
        credentials: 'omit',
        signal,
      },
    );
  }

  return {
    async findProduct({ code, upcECode }, languageTag) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), options.timeoutMs);
      try {
        let response = await requestProduct(code, languageTag, controller.signal);
        // The server does not expand UPC-E, so a product can be stored under either form.
        if (response.status === HTTP_NOT_FOUND && upcECode) {
          response = await requestProduct(upcECode, languageTag, controller.signal);
        }
        return await readResponse(response, languageTag);
      } catch (error) {
        if (controller.signal.aborted) return { status: 'timeout' };
        return { status: error instanceof SyntaxError ? 'busy' : 'offline' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
