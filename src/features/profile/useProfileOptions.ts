import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Snail from 'lucide-react-native/icons/snail';
import Turtle from 'lucide-react-native/icons/turtle';
import { useTranslation } from 'react-i18next';

import {
  ACTIVITY_LEVELS,
  PROGRAMS,
  UNITS,
  type ActivityLevel,
  type Program,
  type Units,
} from '@/core/entities';
import { PROGRAM_DEFICITS } from '@/core/profile/targets';
import type { Option } from '@/design/OptionList';
import { LANGUAGES, SYSTEM_LANGUAGE } from '@/i18n/languages';
import { useFormatters } from '@/i18n/useFormatters';

const ACTIVITY_ICONS = { sedentary: Armchair, light: Footprints, moderate: Bike, active: Dumbbell };
const PROGRAM_ICONS = { gentle: Snail, moderate: Turtle, aggressive: Rabbit };

export interface ProfileOptions {
  units: Option<Units>[];
  activity: Option<ActivityLevel>[];
  program: Option<Program>[];
  language: Option<string>[];
}

/** The choices that onboarding and Settings offer for each field of the profile. */
export function useProfileOptions(): ProfileOptions {
  const { t } = useTranslation();
  const { formatKcal } = useFormatters();
  return {
    units: UNITS.map((value) => ({
      value,
      title: t(`profile.unitOptions.${value}.title`),
      description: t(`profile.unitOptions.${value}.description`),
    })),
    activity: ACTIVITY_LEVELS.map((value) => ({
      value,
      icon: ACTIVITY_ICONS[value],
      title: t(`profile.activities.${value}.title`),
      description: t(`profile.activities.${value}.description`),
    })),
    program: PROGRAMS.map((value) => ({
      value,
      icon: PROGRAM_ICONS[value],
      title: t(`profile.programs.${value}`),
      description: t('profile.programDescription', {
        deficit: formatKcal(PROGRAM_DEFICITS[value]),
      }),
    })),
    language: [
      { value: SYSTEM_LANGUAGE, title: t('settings.systemLanguage') },
      ...LANGUAGES.map(({ code, name }) => ({ value: code, title: name })),
    ],
  };
}
