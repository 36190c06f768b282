import { createContext, use } from 'react';

import type { Formatters } from './formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns formatters for the user's language, region and units. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersContext provider');
  return formatters;
}
