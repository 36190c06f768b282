import { useEffect } from 'react';

import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { deleteUnusedFiles } from './deleteUnusedFiles';

/** At launch, deletes what an export, a deleted photo or an interrupted restore left behind. */
export function FileCleanup(): null {
  const services = useServices();
  useEffect(() => {
    deleteUnusedFiles(services).catch(logError);
  }, [services]);
  return null;
}
