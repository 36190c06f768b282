import type { CoachFigures } from '@/core/coach/situation';
import type { Formatters } from '@/i18n/formatters';

/** Returns the template's interpolation values, in the user's units and language. */
export function formatCoachFigures(
  { count, date, doseMg, foodName, kcal, proteinG, waterMl, weightKg }: CoachFigures,
  formatters: Formatters,
): Record<string, string | number> {
  return {
    ...(count !== undefined && { count }),
    ...(date !== undefined && { date: formatters.formatDate(date, 'weekdayMonthDay') }),
    ...(doseMg !== undefined && { dose: formatters.formatDose(doseMg) }),
    ...(foodName !== undefined && { food: foodName }),
    ...(kcal !== undefined && { calories: formatters.formatKcal(kcal) }),
    ...(proteinG !== undefined && { protein: formatters.formatGrams(proteinG) }),
    ...(waterMl !== undefined && { water: formatters.formatVolume(waterMl) }),
    ...(weightKg !== undefined && { weight: formatters.formatWeight(weightKg) }),
  };
}
