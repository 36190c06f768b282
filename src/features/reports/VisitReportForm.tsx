import Info from 'lucide-react-native/icons/info';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import { PAPER_SIZES } from '@/core/reports/paper';
import type { VisitReport } from '@/core/reports/visitReport';
import { getChartRange } from '@/core/weight/chartSeries';
import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Notice } from '@/design/Notice';
import { TileRow } from '@/design/TileRow';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { useSheet } from '@/features/overlays/useSheet';
import type { PrintDocument } from '@/services/printing/printing';

import { KeyFigureCard } from './KeyFigureCard';
import { describeVisitReport } from './keyFigures';
import { renderVisitReport } from './print/renderVisitReport';
import { QuestionsSheet } from './QuestionsSheet';
import { useReportExport } from './useReportExport';
import { useDefaultPaperSize, useReportContext, useVisitReportQuery } from './useReports';
import { VisitRangeCard, type RangeChoice } from './VisitRangeCard';

export function VisitReportForm({ firstLogDate }: { firstLogDate: LocalDate }): ReactElement {
  const context = useReportContext();
  const { t, formatters, profile } = context;
  const { openSheet } = useSheet();
  const { sharePdf, printReport, isSharing, isPrinting } = useReportExport();
  const [paperSize, setPaperSize] = useState(useDefaultPaperSize());
  const [choice, setChoice] = useState<RangeChoice>('3M');
  const range =
    typeof choice === 'string' ? getChartRange(choice, firstLogDate, formatters.today) : choice;
  const isRangeValid = range.startDate <= range.endDate && range.endDate <= formatters.today;
  const query = useVisitReportQuery(range);
  const report = isRangeValid && query.isSuccess && !query.isPlaceholderData ? query.data : null;

  function createDocument(visitReport: VisitReport): PrintDocument {
    return { html: renderVisitReport(context, visitReport), paperSize };
  }

  function renderPreview(visitReport: VisitReport): ReactElement {
    if (visitReport.summary.isEmpty) {
      return <Notice icon={Info} message={t('reports.visit.emptyRange')} />;
    }
    return (
      <TileRow minTileWidth={150}>
        {describeVisitReport(context, visitReport).map((figure) => (
          <KeyFigureCard key={figure.label} figure={figure} isTile />
        ))}
      </TileRow>
    );
  }

  const footer = (
    <Row gap="sm" wraps>
      <Button
        label={t('reports.visit.print')}
        icon={Printer}
        variant="tinted"
        isBusy={isPrinting}
        isDisabled={!report}
        onPress={() => report && printReport(createDocument(report))}
        style={styles.action}
      />
      <Button
        label={t('reports.sharePdf')}
        icon={Share}
        isBusy={isSharing}
        isDisabled={!report}
        onPress={() =>
          report && sharePdf(`andante-visit-${range.endDate}.pdf`, createDocument(report))
        }
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen title={t('reports.visit.title')} footer={footer}>
      <VisitRangeCard
        choice={choice}
        range={range}
        error={isRangeValid ? undefined : t('reports.visit.invalidRange')}
        onChange={setChoice}
      />
      <ListCard>
        <ListRow
          icon={MessageCircleQuestionMark}
          title={t('reports.visit.questions')}
          subtitle={profile.visitQuestions ? undefined : t('reports.visit.questionsHint')}
          note={profile.visitQuestions}
          hasChevron
          onPress={() => openSheet(<QuestionsSheet />)}
        />
      </ListCard>
      {isRangeValid && (
        <QueryContent query={query} skeletonHeight={260}>
          {renderPreview}
        </QueryContent>
      )}
      <Card>
        <ChipGroup
          label={t('reports.visit.paper')}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`reports.visit.paperSizes.${value}`),
          }))}
          value={paperSize}
          onChange={setPaperSize}
          fills
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
