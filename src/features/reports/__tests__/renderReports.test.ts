import type { Profile } from '@/core/entities';
import type { DateRange } from '@/core/localDate';
import type { ReportLog } from '@/core/reports/rangeSummary';
import { buildVisitReport } from '@/core/reports/visitReport';
import { buildWeeklyReport } from '@/core/reports/weeklyReport';
import {
  buildDose,
  buildMedication,
  buildProfile,
  buildSymptom,
  TEST_TODAY,
} from '@dev/testing/builders';
import { createTestFormatters } from '@dev/testing/createTestFormatters';
import { buildDailyWeights, buildReportLog } from '@dev/testing/reportBuilders';

import { renderVisitReport } from '../print/renderVisitReport';
import { renderWeeklyReport } from '../print/renderWeeklyReport';
import type { ReportContext } from '../reportContext';

const RANGE = { startDate: '2026-12-01', endDate: TEST_TODAY };
const dailyWeights = buildDailyWeights({ '2027-01-01': 100, [TEST_TODAY]: 95 });

function buildContext(profileOverrides: Partial<Profile> = {}): ReportContext {
  const profile = buildProfile(profileOverrides);
  return { ...createTestFormatters({ units: profile.units }), direction: 'ltr', profile };
}

function renderVisit(
  log: Partial<ReportLog>,
  context = buildContext(),
  range: DateRange = RANGE,
): string {
  return renderVisitReport(context, buildVisitReport(buildReportLog(log), range, TEST_TODAY, 1));
}

function renderWeekly(log: Partial<ReportLog>, context = buildContext()): string {
  const report = buildWeeklyReport(buildReportLog(log), '2027-01-04', TEST_TODAY);
  return renderWeeklyReport(context, report);
}

describe.each([
  ['weekly', renderWeekly],
  ['doctor-visit', renderVisit],
])('the %s report', (_, render) => {
  test('has the disclaimer and says that the data is self-reported', () => {
    expect(render({})).toMatch(/self-reported.*not medical advice or a medical device/s);
  });

  test('declares its language and direction', () => {
    const context: ReportContext = {
      ...buildContext(),
      ...createTestFormatters({ localeTag: 'he-IL' }),
      direction: 'rtl',
    };
    expect(render({}, context)).toContain('<html lang="he-IL" dir="rtl">');
  });

  test("uses the user's unit", () => {
    const document = render({ dailyWeights }, buildContext({ units: 'lb' }));
    expect(document).toMatch(/209\.4\slb/);
    expect(document).not.toMatch(/\skg\b/);
  });

  test('has no undefined figure for an empty log', () => {
    expect(render({})).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});

test('escapes the notes, the questions and the medication name', () => {
  const document = renderVisit(
    {
      medications: [buildMedication({ brand: '<u>Blend</u>' })],
      doses: [buildDose({ notes: '<u>dose</u>' })],
      symptoms: [buildSymptom({ notes: '<u>symptom</u>' })],
    },
    buildContext({ visitQuestions: '<u>question</u>' }),
  );
  expect(document).not.toContain('<u>');
  for (const text of ['Blend', 'dose', 'symptom', 'question']) {
    expect(document).toContain(`&lt;u&gt;${text}&lt;/u&gt;`);
  }
});

test('shows the weight change with its percentage', () => {
  expect(renderVisit({ dailyWeights })).toMatch(/−5\.0\skg.*−5%/s);
});

test('draws the chart for a range of one day', () => {
  const range = { startDate: TEST_TODAY, endDate: TEST_TODAY };
  const document = renderVisit({ dailyWeights, doses: [buildDose()] }, buildContext(), range);
  expect(document).toContain('<circle');
  expect(document).not.toContain('NaN');
});

test('moves a long dose history from the first page to the tables', () => {
  const doses = [1, 2, 3, 4, 5, 6, 7, 8].map((day) =>
    buildDose({ localDate: `2027-01-0${day}`, doseMg: day }),
  );
  const [firstPage, tables] = renderVisit({ doses }).split('<div class="new-page">');
  expect(firstPage).not.toMatch(/<b>1\smg/);
  expect(tables).toMatch(/Dose history.*<b>1\smg.*Week by week/s);
});

test('shows a change that rounds to zero without a sign', () => {
  const steadyWeights = buildDailyWeights({ '2027-01-01': 90, [TEST_TODAY]: 89.99 });
  expect(renderWeekly({ dailyWeights: steadyWeights })).toContain('No change');
});
