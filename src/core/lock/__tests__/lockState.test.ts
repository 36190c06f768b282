import fc from 'fast-check';

import {
  createLockState,
  isContentCovered,
  reduceLockState,
  shouldPrompt,
  type LockEvent,
  type LockState,
} from '../lockState';

const ACTIVE: LockEvent = { type: 'appStatusChanged', appStatus: 'active' };
const INACTIVE: LockEvent = { type: 'appStatusChanged', appStatus: 'inactive' };
const BACKGROUND: LockEvent = { type: 'appStatusChanged', appStatus: 'background' };
const PROMPT: LockEvent = { type: 'authenticationStarted' };
const SUCCESS: LockEvent = { type: 'authenticationEnded', isAuthenticated: true };
const FAILURE: LockEvent = { type: 'authenticationEnded', isAuthenticated: false };

function applyEvents(...events: LockEvent[]): LockState {
  return events.reduce(reduceLockState, createLockState('active'));
}

function applyEventsAfterUnlock(...events: LockEvent[]): LockState {
  return applyEvents(PROMPT, SUCCESS, ...events);
}

test('a launch covers the content and prompts', () => {
  expect(isContentCovered(applyEvents())).toBe(true);
  expect(shouldPrompt(applyEvents())).toBe(true);
});

test('a launch in the background waits with the prompt', () => {
  expect(shouldPrompt(createLockState('background'))).toBe(false);
});

test('losing focus covers the content without locking', () => {
  expect(isContentCovered(applyEventsAfterUnlock(INACTIVE))).toBe(true);
  expect(isContentCovered(applyEventsAfterUnlock(INACTIVE, ACTIVE))).toBe(false);
});

test('a return from the background prompts again', () => {
  expect(shouldPrompt(applyEventsAfterUnlock(BACKGROUND, ACTIVE))).toBe(true);
});

test.each([
  ['Face ID', [INACTIVE, SUCCESS, ACTIVE]],
  ['the Android passcode screen, result first', [BACKGROUND, SUCCESS, ACTIVE]],
  ['the Android passcode screen, resume first', [BACKGROUND, ACTIVE, SUCCESS]],
])('regression 24: the status changes caused by %s do not prompt again', (_, events) => {
  const state = applyEvents(PROMPT, ...events);

  expect(shouldPrompt(state)).toBe(false);
  expect(isContentCovered(state)).toBe(false);
});

test('a cancelled prompt does not reopen by itself', () => {
  expect(shouldPrompt(applyEvents(PROMPT, BACKGROUND, FAILURE, ACTIVE))).toBe(false);
});

test('a success that arrives after the user left the app does not unlock it', () => {
  const state = applyEvents(PROMPT, INACTIVE, BACKGROUND, SUCCESS, ACTIVE);

  expect(isContentCovered(state)).toBe(true);
  expect(shouldPrompt(state)).toBe(true);
});

test('no sequence of events without a success uncovers the content', () => {
  const events = fc.array(fc.constantFrom(ACTIVE, INACTIVE, BACKGROUND, PROMPT, FAILURE));
  fc.assert(fc.property(events, (sequence) => isContentCovered(applyEvents(...sequence))));
});

test('any history ends covered once the user leaves with no prompt open', () => {
  const events = fc.array(fc.constantFrom(ACTIVE, INACTIVE, BACKGROUND, PROMPT, SUCCESS, FAILURE));
  fc.assert(
    fc.property(events, (history) =>
      isContentCovered(applyEvents(...history, SUCCESS, ACTIVE, BACKGROUND, ACTIVE)),
    ),
  );
});
