import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MealSlot } from '@/core/entities';
import type { ProteinPacing } from '@/core/meals/proteinPacing';
import { Notice } from '@/design/Notice';
import { RichText } from '@/design/RichText';
import { spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

interface Tip {
  kind: 'perMeal' | 'lastMeal' | 'snack';
  proteinG: number;
}

function getTip(pacing: ProteinPacing, slot: MealSlot): Tip | null {
  switch (pacing.status) {
    case 'met':
      return null;
    case 'no_meals_left':
      return slot === 'snack' ? { kind: 'snack', proteinG: pacing.remainingG } : null;
    case 'meals_left':
      if (slot === 'snack' || !pacing.slots.includes(slot)) return null;
      return {
        kind: pacing.slots.length === 1 ? 'lastMeal' : 'perMeal',
        proteinG: pacing.perMealG,
      };
  }
}

export function PacingTip({
  pacing,
  slot,
}: {
  pacing: ProteinPacing;
  slot: MealSlot;
}): ReactElement | null {
  const { formatGrams } = useFormatters();
  const tip = getTip(pacing, slot);
  if (!tip) return null;
  return (
    <View style={styles.tip}>
      <Notice tone="protein">
        <RichText
          i18nKey={`meals.pacing.${tip.kind}`}
          values={{ protein: formatGrams(tip.proteinG) }}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ tip: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
