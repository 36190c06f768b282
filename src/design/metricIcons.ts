import Activity from 'lucide-react-native/icons/activity';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

/** One icon for each kind of entry. A dose uses the key of its medication's form. */
export const METRIC_ICONS = {
  injection: Syringe,
  pill: Pill,
  weight: Weight,
  meal: Utensils,
  symptom: Activity,
  water: GlassWater,
} as const;
