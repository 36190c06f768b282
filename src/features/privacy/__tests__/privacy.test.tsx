import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/renderApp';

test('the screen opens before onboarding and shows each section of PRIVACY.md', async () => {
  const policy = readFileSync('PRIVACY.md', 'utf8');
  const lines = policy.slice(policy.indexOf('## ')).split('\n').filter(Boolean);
  jest.useFakeTimers();

  await launchApp(await createTestServices(), '/privacy');

  const missingLines = lines.filter((line) => !screen.queryByText(line.replace('## ', '')));
  expect(missingLines).toEqual([]);
});
