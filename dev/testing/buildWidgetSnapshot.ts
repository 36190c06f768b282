import type { LocalDate } from '@/core/localDate';
import type { WidgetColors, WidgetSnapshot } from '@/core/widget/widgetSnapshot';

const COLORS: WidgetColors = {
  background: '#FFFFFF',
  text: '#0F172A',
  dose: '#6D4AE0',
  protein: '#08775F',
  proteinTrack: '#D6F5EA',
};

/** The first date has 54 g of protein, and the others have none. */
export function buildWidgetSnapshot(dates: LocalDate[]): WidgetSnapshot {
  return {
    isRtl: false,
    lightColors: COLORS,
    darkColors: { ...COLORS, background: '#141D31' },
    days: dates.map((localDate, index) => ({
      localDate,
      doseLabel: 'Next dose',
      doseText: 'Jan 14',
      proteinLabel: 'Protein',
      proteinText: index === 0 ? '54 of 85 g' : '0 of 85 g',
      proteinFraction: index === 0 ? 54 / 85 : 0,
    })),
  };
}
