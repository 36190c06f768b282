import fc from 'fast-check';

import { buildDose } from '@dev/testing/builders';

import { INJECTION_SITES, type DoseEntry, type InjectionSite } from '../../entities';
import { addDays } from '../../localDate';
import { getSiteRotation } from '../siteRotation';

function buildHistory(sites: readonly (InjectionSite | null)[]): DoseEntry[] {
  return sites.map((site, index) => buildDose({ site, localDate: addDays('2026-01-01', index) }));
}

it('suggests the first never-used site', () => {
  const history = buildHistory(['abd_ul', 'thigh_l', 'abd_ur']);
  expect(getSiteRotation(history).suggestedSite).toBe('abd_ll');
});

it('suggests the least recently used site once all were used', () => {
  const history = buildHistory([...INJECTION_SITES, 'abd_ul', 'abd_ll']);
  expect(getSiteRotation(history).suggestedSite).toBe('abd_ur');
});

it('reports the sites of the last two injections as recent, ignoring pills', () => {
  const history = buildHistory(['abd_ul', 'arm_l', 'arm_r', null]);
  expect(getSiteRotation(history).recentSites).toEqual(['arm_l', 'arm_r']);
});

it('reports the latest date of a site, whatever the order of the input', () => {
  const history = buildHistory(['arm_l', 'arm_l']).reverse();
  expect(getSiteRotation(history).lastUsedDates).toEqual({ arm_l: '2026-01-02' });
});

it('visits all eight sites when the suggestion is followed eight times', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...INJECTION_SITES)), (initialSites) => {
      const sites = [...initialSites];
      INJECTION_SITES.forEach(() => sites.push(getSiteRotation(buildHistory(sites)).suggestedSite));
      expect(new Set(sites.slice(initialSites.length))).toEqual(new Set(INJECTION_SITES));
    }),
  );
});
