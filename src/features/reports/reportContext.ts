import type { TFunction } from 'i18next';

import type { Profile } from '@/core/entities';
import type { Formatters } from '@/i18n/formatters';

/** What a report needs, apart from its figures, to be written in the user's language and units. */
export interface ReportContext {
  t: TFunction;
  formatters: Formatters;
  direction: 'ltr' | 'rtl';
  profile: Profile;
}
