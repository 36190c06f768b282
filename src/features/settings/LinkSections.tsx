import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';

const ABOUT_LINKS = [
  { titleKey: 'settings.disclaimer.title', icon: Stethoscope, href: '/disclaimer' },
  { titleKey: 'settings.sources.title', icon: BookOpen, href: '/sources' },
  { titleKey: 'settings.privacy', icon: ShieldCheck, href: '/privacy' },
  { titleKey: 'settings.terms', icon: FileText, href: '/terms' },
] as const;

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard title={t('settings.yourData')}>
      <ListRow
        title={t('settings.backup')}
        subtitle={t('settings.backupHint')}
        icon={Archive}
        hasChevron
        onPress={() => router.navigate('/data')}
      />
      <ListRow
        title={t('settings.foods')}
        icon={Apple}
        tone="protein"
        hasChevron
        onPress={() => router.navigate('/foods')}
      />
    </ListCard>
  );
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard title={t('settings.about')}>
      {ABOUT_LINKS.map(({ titleKey, icon, href }) => (
        <ListRow
          key={href}
          title={t(titleKey)}
          icon={icon}
          tone="neutral"
          hasChevron
          onPress={() => router.navigate(href)}
        />
      ))}
    </ListCard>
  );
}
