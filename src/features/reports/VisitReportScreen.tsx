import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { Column } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { useToday } from '@/features/data/clock';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { useProAccess } from '@/features/pro/useProAccess';

import { ReportArtwork } from './ReportArtwork';
import { useFirstLogDateQuery } from './useReports';
import { VisitReportForm } from './VisitReportForm';

const BENEFITS = [
  { name: 'doses', icon: METRIC_ICONS.injection, tone: 'dose' },
  { name: 'weight', icon: METRIC_ICONS.weight, tone: 'primary' },
  { name: 'symptoms', icon: METRIC_ICONS.symptom, tone: 'symptom' },
  { name: 'questions', icon: MessageCircleQuestionMark, tone: 'protein' },
] as const;

function LockedVisitReport(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('reports.visit.title')}
      footer={<Button label={t('pro.unlock')} icon={Lock} onPress={() => router.push('/pro')} />}
    >
      <Column align="center">
        <ReportArtwork />
        <Text role="heading" variant="title" isCentered>
          {t('reports.visit.lockedTitle')}
        </Text>
      </Column>
      <ListCard>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow key={name} icon={icon} tone={tone} title={t(`reports.visit.benefits.${name}`)} />
        ))}
      </ListCard>
    </Screen>
  );
}

export function VisitReportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const hasAccess = useProAccess('doctorReport');
  const query = useFirstLogDateQuery();
  if (!hasAccess) return <LockedVisitReport />;
  if (query.isSuccess) return <VisitReportForm firstLogDate={query.data ?? today} />;
  return (
    <Screen title={t('reports.visit.title')}>
      <QueryContent query={query} skeletonHeight={520}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
