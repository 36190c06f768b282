import type { TFunction } from 'i18next';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { MEAL_SLOTS, type MealSlot } from '@/core/entities';
import type { ChipOption } from '@/design/Chip';
import type { IconComponent } from '@/design/Icon';

export const SLOT_ICONS: Record<MealSlot, IconComponent> = {
  breakfast: Sunrise,
  lunch: Sun,
  dinner: Moon,
  snack: Apple,
};

export function listSlotOptions(t: TFunction): ChipOption<MealSlot>[] {
  return MEAL_SLOTS.map((value) => ({ value, label: t(`meals.slots.${value}`) }));
}
