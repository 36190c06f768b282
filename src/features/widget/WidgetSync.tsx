import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsRtl } from '@/design/useIsRtl';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { createWidgetSnapshot } from './createWidgetSnapshot';
import { loadWidgetFigures } from './loadWidgetFigures';

/** Publishes the widget's snapshot whenever its figures, the date or the language change. */
export function WidgetSync(): null {
  const { widget } = useServices();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isRtl = useIsRtl();
  const today = useToday();
  const { data: figures } = useDatabaseQuery({
    key: ['widgetFigures', today],
    tables: ['profiles', 'medications', 'doses', 'meals'],
    load: (database) => loadWidgetFigures(database, today),
  });

  useEffect(() => {
    if (figures === undefined) return;
    const snapshot = figures && createWidgetSnapshot(figures, { t, formatters, isRtl });
    widget.publish(snapshot).catch(logError);
  }, [widget, figures, t, formatters, isRtl]);

  return null;
}
