import type { Finding } from '../analyzeLog';
import { mergeInsights, requiresPro } from '../mergeInsights';

const FIRST_TIME = new Date('2027-01-01T08:00:00.000Z');
const LATER_TIME = new Date('2027-01-10T08:00:00.000Z');
const HYDRATION: Finding = {
  kind: 'hydration',
  symptomType: 'fatigue',
  figures: { exposedDayCount: 10 },
  evidenceDays: 30,
};
const NAUSEA: Finding = { ...HYDRATION, kind: 'symptom_dose', symptomType: 'nausea' };
const PLATEAU: Finding = { ...HYDRATION, kind: 'plateau', symptomType: null };

test('frees only the strongest of patterns that arrive together', () => {
  expect(mergeInsights([], [NAUSEA, HYDRATION], FIRST_TIME).map(requiresPro)).toEqual([
    false,
    true,
  ]);
});

test('keeps the first pattern free and first when a stronger one arrives', () => {
  const stored = mergeInsights([], [HYDRATION], FIRST_TIME);
  expect(mergeInsights(stored, [NAUSEA, HYDRATION], LATER_TIME)).toMatchObject([
    { kind: 'hydration', unlockedFree: true },
    { kind: 'symptom_dose', unlockedFree: false },
  ]);
});

test('updates the figures and keeps the creation time', () => {
  const stored = mergeInsights([], [HYDRATION], FIRST_TIME);
  const figures = { exposedDayCount: 12 };
  expect(mergeInsights(stored, [{ ...HYDRATION, figures }], LATER_TIME)).toMatchObject([
    { figures, createdAt: FIRST_TIME.toISOString() },
  ]);
});

test('keeps only the free insight when the log supports none', () => {
  const stored = mergeInsights([], [HYDRATION, NAUSEA], FIRST_TIME);
  expect(mergeInsights(stored, [], LATER_TIME)).toMatchObject([
    { kind: 'hydration', figures: HYDRATION.figures, isSupported: false },
  ]);
});

test('neither locks a plateau nor spends the free insight on it', () => {
  const stored = mergeInsights([], [PLATEAU], FIRST_TIME);
  const insights = mergeInsights(stored, [HYDRATION, PLATEAU], LATER_TIME);
  expect(insights.map(requiresPro)).toEqual([false, false]);
});
