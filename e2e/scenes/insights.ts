import type { Page } from '@playwright/test';

import type { Scene } from '../support/scenes';

const PRO = { billing: 'subscribed' };

/** Reaches a state that no sample log has. */
function runStatements(...statements: string[]): Scene['act'] {
  return (page: Page) =>
    page.evaluate(async (sqlStatements) => {
      for (const statement of sqlStatements) await window.andante.database.run(statement);
    }, statements);
}

export const scenes: Scene[] = [
  { name: 'insights', url: '/insights', height: 1500 },
  {
    name: 'insights-pro',
    url: '/insights',
    setup: { sample: 'two_years', modes: PRO },
    height: 1850,
  },
  { name: 'insights-pill', url: '/insights', setup: { sample: 'daily_pill' } },
  { name: 'insights-empty', url: '/insights', setup: { sample: 'new_user' } },
  { name: 'insights-unsupported', url: '/insights', act: runStatements('delete from symptoms') },
  {
    name: 'insights-no-pattern-with-gain',
    url: '/insights',
    act: runStatements(
      'delete from symptoms',
      'delete from insights',
      "update weights set weight_kg = 181 - weight_kg + 2 where local_date > '2026-12-20'",
    ),
  },
  { name: 'insights-coach-welcome', url: '/', setup: { sample: 'new_user' } },
  {
    name: 'insights-coach-safety',
    url: '/',
    act: runStatements(
      "insert into symptoms values ('severe', '2027-01-10T13:00:00.000Z', '2027-01-10', 'vomiting', 4, '')",
    ),
  },
];
