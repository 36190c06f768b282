import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { MedicationRow } from '@/features/medication/MedicationRow';
import { useSheet } from '@/features/overlays/useSheet';
import { useProfile } from '@/features/profile/useProfile';
import { useProfileOptions } from '@/features/profile/useProfileOptions';
import { useFormatters } from '@/i18n/useFormatters';

import { BodySheet } from './BodySheet';
import { GoalSheet } from './GoalSheet';
import { OptionRow } from './OptionRow';
import { useSaveProfile } from './useSaveProfile';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatInputNumber, formatWeight } = useFormatters();
  const { openSheet } = useSheet();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const options = useProfileOptions();
  const bodySummary = [
    t(`profile.sexes.${profile.sex}`),
    formatInputNumber(profile.birthYear),
    formatHeight(profile.heightCm),
  ].join(' · ');
  return (
    <ListCard title={t('settings.you')}>
      <MedicationRow />
      <ListRow
        title={t('settings.profile')}
        subtitle={bodySummary}
        icon={UserRound}
        hasChevron
        onPress={() => openSheet(<BodySheet />)}
      />
      <ListRow
        title={t('profile.goalWeight')}
        subtitle={formatWeight(profile.goalWeightKg)}
        icon={Target}
        hasChevron
        onPress={() => openSheet(<GoalSheet />)}
      />
      <OptionRow
        title={t('profile.activity')}
        icon={Footprints}
        tone="calories"
        options={options.activity}
        value={profile.activity}
        onSelect={(activity) => saveProfile({ activity })}
      />
      <OptionRow
        title={t('profile.program')}
        icon={Flame}
        tone="calories"
        options={options.program}
        value={profile.program}
        onSelect={(program) => saveProfile({ program })}
      />
    </ListCard>
  );
}
