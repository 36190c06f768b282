import type { TFunction } from 'i18next';
import Feather from 'lucide-react-native/icons/feather';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Timer from 'lucide-react-native/icons/timer';

import type { RecipeTag } from '@/core/recipes/recipes';
import type { IconComponent } from '@/design/Icon';
import type { Formatters } from '@/i18n/formatters';

const MINUTES_PER_HOUR = 60;

export const TAG_ICONS: Record<RecipeTag, IconComponent> = {
  gentle: Feather,
  noCooking: Snowflake,
  vegetarian: Leaf,
  quick: Timer,
};

export function formatDuration(
  t: TFunction,
  { formatNumber }: Formatters,
  minutes: number,
): string {
  return minutes < MINUTES_PER_HOUR
    ? t('recipes.minutes', { value: formatNumber(minutes) })
    : t('recipes.hours', { value: formatNumber(minutes / MINUTES_PER_HOUR, 1) });
}
