import { INJECTION_SITES, type DoseEntry, type InjectionSite } from '../entities';
import type { LocalDate } from '../localDate';

/** A site counts as recently used when it received one of this many latest injections. */
export const RECENT_INJECTION_COUNT = 2;

export interface SiteRotation {
  suggestedSite: InjectionSite;
  recentSites: InjectionSite[];
  /** Has no entry for a site that was never used. */
  lastUsedDates: Partial<Record<InjectionSite, LocalDate>>;
}

/** Suggests the first never-used site, or else the least recently used one. */
export function getSiteRotation(doses: readonly DoseEntry[]): SiteRotation {
  const injections = doses
    .flatMap(({ site, takenAt, localDate }) => (site ? [{ site, takenAt, localDate }] : []))
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  const siteSequence = injections.map(({ site }) => site);
  // A never-used site has the index -1, so it precedes every used one.
  const suggestedSite = INJECTION_SITES.reduce((oldestSite, site) =>
    siteSequence.lastIndexOf(site) < siteSequence.lastIndexOf(oldestSite) ? site : oldestSite,
  );
  return {
    suggestedSite,
    recentSites: siteSequence.slice(-RECENT_INJECTION_COUNT),
    lastUsedDates: Object.fromEntries(injections.map(({ site, localDate }) => [site, localDate])),
  };
}
