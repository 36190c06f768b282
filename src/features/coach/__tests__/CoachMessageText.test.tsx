import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { selectCoachMessages, type CoachMessage } from '@/core/coach/selectCoachMessages';
import { createI18n } from '@/i18n/createI18n';
import { resolveLocale } from '@/i18n/resolveLocale';
import { FormattersContext } from '@/i18n/useFormatters';
import { buildCoachLog, COACH_CASES } from '@dev/testing/coachCases';
import { createTestFormatters } from '@dev/testing/createTestFormatters';

import { CoachMessageText } from '../CoachMessageText';

const i18n = createI18n(resolveLocale('en', ['en-US']));
const { formatters } = createTestFormatters({ units: 'lb' });

const MESSAGES = Object.entries(COACH_CASES).flatMap(([id, coachCase]) =>
  selectCoachMessages(buildCoachLog(coachCase)).filter((message) => message.id === id),
);

function renderMessage(message: CoachMessage): ReturnType<typeof screen.getByTestId> {
  render(
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <CoachMessageText message={message} />
      </FormattersContext>
    </I18nextProvider>,
  );
  return screen.getByTestId('coach-message');
}

test.each(MESSAGES)('$id has no unfilled placeholder', (message) => {
  expect(renderMessage(message)).not.toHaveTextContent(/[{}<>]|coach\./);
});

test.each(
  MESSAGES.filter(({ id }) =>
    /dose|pill|inject|medication/i.test(i18n.t(`coach.messages.${id}`, { count: 1 })),
  ),
)('$id mentions medication, so it ends with the care team and advises no dose', (message) => {
  const text = renderMessage(message);
  expect(text).toHaveTextContent(/talk to your care team\.$/);
  expect(text).not.toHaveTextContent(/\b(take|skip|increase|raise|lower|reduce|stop|double)\b/i);
});

test("formats figures in the user's units", () => {
  const text = renderMessage({
    id: 'plateau',
    topic: 'weight',
    mood: 'calm',
    figures: { weightKg: 90 },
  });
  expect(text).toHaveTextContent(/near 198\.4\slb/);
});

test("keeps markup in a food's name as text", () => {
  const foodName = 'Mac & <b>cheese</b> $t(coach.title)';
  const figures = { proteinG: 30, foodName };
  const text = renderMessage({ id: 'foodHelpsProtein', topic: 'nutrition', mood: 'calm', figures });
  expect(text).toHaveTextContent(foodName, { exact: false });
});
