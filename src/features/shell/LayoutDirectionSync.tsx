import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

/** Applies the language's direction. That can reload the app, so it waits for a running restore. */
export function LayoutDirectionSync(): null {
  const { layoutDirection } = useServices();
  const { i18n } = useTranslation();
  const languageCode = i18n.language;
  const direction = i18n.dir();
  const isMutating = useIsMutating() > 0;
  useEffect(() => {
    if (!isMutating) layoutDirection.applyLayout({ languageCode, direction }).catch(logError);
  }, [layoutDirection, languageCode, direction, isMutating]);
  return null;
}
