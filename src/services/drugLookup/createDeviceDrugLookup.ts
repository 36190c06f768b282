import * as z from 'zod';

import { INGREDIENTS, type Ingredient } from '@/core/medication/catalog';

import type { DrugLookup, RxcuiTable } from './drugLookup';

const ENDPOINT_URL = 'https://rxnav.nlm.nih.gov/REST/rxcui.json';
/** Tries an exact match, then a normalized one. */
const SEARCH_MODE = 2;
const TIMEOUT_MS = 8000;

/** RxNorm answers an unknown name with HTTP 200 and an empty `idGroup`. */
const responseSchema = z.object({
  idGroup: z.object({ rxnormId: z.array(z.string().regex(/^\d{1,12}$/)).optional() }),
});

async function fetchRxcui(ingredient: Ingredient): Promise<string | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${ENDPOINT_URL}?name=${ingredient}&search=${SEARCH_MODE}`, {
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`RxNorm responded with HTTP status ${response.status}`);
    return responseSchema.parse(await response.json()).idGroup.rxnormId?.[0];
  } finally {
    clearTimeout(timer);
  }
}

export function createDeviceDrugLookup(): DrugLookup {
  return {
    async findRxcuis() {
      const rxcuis: RxcuiTable = {};
      try {
        for (const ingredient of INGREDIENTS) {
          const rxcui = await fetchRxcui(ingredient);
          if (rxcui) rxcuis[ingredient] = rxcui;
        }
        return { status: 'found', rxcuis };
      } catch (cause) {
        return { status: 'unavailable', cause };
      }
    },
  };
}
