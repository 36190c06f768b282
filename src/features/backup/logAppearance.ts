import Images from 'lucide-react-native/icons/images';
import Trophy from 'lucide-react-native/icons/trophy';

import type { LogName } from '@/core/backup/backupSchema';
import { METRIC_ICONS } from '@/design/metricIcons';

export const LOG_APPEARANCE = {
  doses: { labelKey: 'shell.screens.doses', icon: METRIC_ICONS.injection, tone: 'dose' },
  weights: { labelKey: 'shell.screens.weight', icon: METRIC_ICONS.weight, tone: 'primary' },
  meals: { labelKey: 'shell.screens.meals', icon: METRIC_ICONS.meal, tone: 'protein' },
  water: { labelKey: 'common.water', icon: METRIC_ICONS.water, tone: 'water' },
  symptoms: { labelKey: 'shell.screens.symptoms', icon: METRIC_ICONS.symptom, tone: 'symptom' },
  victories: { labelKey: 'achievements.victories.title', icon: Trophy, tone: 'neutral' },
  photos: { labelKey: 'shell.screens.photos', icon: Images, tone: 'neutral' },
} as const satisfies Record<LogName, object>;
