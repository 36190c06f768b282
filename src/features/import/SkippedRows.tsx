import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkippedRow } from '@/core/import/importPlan';
import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { useFormatters } from '@/i18n/useFormatters';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListCard title={t('importer.skippedTitle', { total: formatNumber(rows.length) })}>
      {rows.slice(0, visibleCount).map(({ rowNumber, reason: reasonCode, text }, index) => {
        const reason = t(`importer.skipReasons.${reasonCode}`);
        const title = rowNumber ? t('importer.skippedRow', { row: rowNumber, reason }) : reason;
        return <ListRow key={index} title={title} subtitle={text} />;
      })}
      {rows.length > visibleCount && (
        <Button
          label={t('importer.showMore')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
