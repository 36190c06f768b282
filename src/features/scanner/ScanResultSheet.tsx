import type { ReactElement } from 'react';

import type { FoodDraft } from '@/core/foods/foodDraft';
import type { MealDestination } from '@/core/meals/newMeal';
import { goBack } from '@/features/layout/ScreenHeader';
import { MealFormSheet } from '@/features/meals/MealFormSheet';

import { countConfirmedScan, type ScanResult } from './lookUpBarcode';
import { ScanNotice } from './ScanNotice';

interface ScanResultSheetProps {
  code: string;
  result: ScanResult;
  destination: Partial<MealDestination>;
}

function toFoodDraft(result: ScanResult, barcode: string): FoodDraft {
  switch (result.status) {
    case 'saved':
      return result.food;
    case 'found': {
      const { name, kcalPerServing, proteinGPerServing, servingLabel, amountUnit } = result.product;
      return {
        barcode,
        name,
        kcalPerServing,
        proteinGPerServing,
        servingLabel,
        amountUnit: amountUnit ?? undefined,
      };
    }
    case 'incomplete':
      return { barcode, name: result.name };
    case 'not_found':
    case 'busy':
    case 'timeout':
    case 'offline':
      return { barcode };
  }
}

/** The confirmation of a hit, or manual entry after a failed lookup. Only a saved hit uses a scan. */
export function ScanResultSheet({ code, result, destination }: ScanResultSheetProps): ReactElement {
  const isHit = result.status === 'found' || result.status === 'saved';
  return (
    <MealFormSheet
      {...destination}
      draft={toFoodDraft(result, code)}
      notice={<ScanNotice result={result} />}
      onSaveTransaction={isHit ? countConfirmedScan : undefined}
      onSaved={goBack}
    />
  );
}
