import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRO_FEATURES, type ProFeature } from '@/core/pro/proFeatures';
import { ListCard } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { ListRow, type ListRowProps } from '@/design/ListRow';

const FEATURE_TILES: Record<ProFeature, Pick<ListRowProps, 'icon' | 'tone'>> = {
  insights: { icon: Sparkles, tone: 'water' },
  doctorReport: { icon: Stethoscope, tone: 'dose' },
  unlimitedScans: { icon: ScanBarcode, tone: 'protein' },
  photoCompare: { icon: Images, tone: 'primary' },
};

export function ProBenefits({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {PRO_FEATURES.map((feature) => (
        <ListRow
          key={feature}
          {...FEATURE_TILES[feature]}
          title={t(`pro.features.${feature}.title`)}
          subtitle={t(`pro.features.${feature}.description`)}
          trailing={isPro && <Icon icon={CircleCheck} color="protein" />}
        />
      ))}
    </ListCard>
  );
}
