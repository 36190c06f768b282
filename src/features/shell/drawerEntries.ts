import Calculator from 'lucide-react-native/icons/calculator';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';

import { METRIC_ICONS } from '@/design/metricIcons';

/** `name` is the route's file name in `app/(main)/(drawer)`. */
export const DRAWER_GROUPS = [
  [{ name: 'index', labelKey: 'shell.screens.today', icon: House, tone: 'primary' }],
  [
    { name: 'doses', labelKey: 'shell.screens.doses', icon: METRIC_ICONS.injection, tone: 'dose' },
    {
      name: 'weight',
      labelKey: 'shell.screens.weight',
      icon: METRIC_ICONS.weight,
      tone: 'primary',
    },
    { name: 'meals', labelKey: 'shell.screens.meals', icon: METRIC_ICONS.meal, tone: 'protein' },
    {
      name: 'symptoms',
      labelKey: 'shell.screens.symptoms',
      icon: METRIC_ICONS.symptom,
      tone: 'symptom',
    },
  ],
  [
    { name: 'insights', labelKey: 'shell.screens.insights', icon: Sparkles, tone: 'neutral' },
    { name: 'photos', labelKey: 'shell.screens.photos', icon: Images, tone: 'neutral' },
    { name: 'reports', labelKey: 'shell.screens.reports', icon: FileText, tone: 'neutral' },
    { name: 'achievements', labelKey: 'shell.screens.achievements', icon: Trophy, tone: 'neutral' },
  ],
  [
    { name: 'recipes', labelKey: 'shell.screens.recipes', icon: ChefHat, tone: 'neutral' },
    { name: 'vial', labelKey: 'shell.screens.vial', icon: Calculator, tone: 'neutral' },
  ],
  [
    { name: 'pro', labelKey: 'shell.screens.pro', icon: Gem, tone: 'neutral' },
    { name: 'settings', labelKey: 'shell.screens.settings', icon: Settings, tone: 'neutral' },
  ],
] as const;
