import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CoachAction } from '@/core/coach/situation';
import { DoseSheet } from '@/features/doses/DoseSheet';
import { AddMealSheet } from '@/features/meals/AddMealSheet';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';
import { CareNotice } from '@/features/symptoms/CareNotice';
import { SymptomSheet } from '@/features/symptoms/SymptomSheet';
import { WaterSheet } from '@/features/water/WaterSheet';
import { WeightSheet } from '@/features/weight/WeightSheet';

export function useCoachActions(): Record<CoachAction, () => void> {
  const { t } = useTranslation();
  const router = useRouter();
  const { openSheet } = useSheet();
  return {
    logDose: () => openSheet(<DoseSheet />),
    logMeal: () => openSheet(<AddMealSheet />),
    logSymptom: () => openSheet(<SymptomSheet />),
    logWater: () => openSheet(<WaterSheet />),
    logWeight: () => openSheet(<WeightSheet />),
    openAchievements: () => router.navigate('/achievements'),
    openBackup: () => router.navigate('/data'),
    openInsights: () => router.navigate('/insights'),
    openRecipes: () => router.navigate('/recipes'),
    openWeight: () => router.navigate('/weight'),
    showUrgentSigns: () =>
      openSheet(
        <Sheet title={t('coach.actions.showUrgentSigns')}>
          <CareNotice />
        </Sheet>,
      ),
  };
}
