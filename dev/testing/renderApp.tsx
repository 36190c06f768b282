import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Medication, Profile } from '@/core/entities';
import type { Database } from '@/db/database';
import { medications, profiles } from '@/db/schema';
import { DOUBLE_TAP_INTERVAL_MS } from '@/features/data/useUndoableWrite';
import { ServicesContext } from '@/services/useServices';

import { applyModes } from '../devSettings';
import { buildMedication, buildProfile, TEST_NOW } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { loadSampleLog, type SampleLogName } from '../samples/loadSampleLog';

type Name = string | RegExp;

export interface RenderAppOptions {
  url?: string;
  now?: string;
  /** Without it, the database holds only `profile` and `medication`. */
  sample?: SampleLogName;
  profile?: Partial<Profile>;
  medication?: Partial<Medication>;
  /** The mode of each fake, by service name. */
  modes?: Record<string, string>;
  /** Runs last, before the first render. */
  seed?(database: Database, services: TestServices): PromiseLike<unknown>;
}

const SETTLE_STEP_COUNT = 10;

/** Runs pending queries, renders and timers, for longer than a double tap. */
export async function settleApp(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS / SETTLE_STEP_COUNT + 1));
  }
}

/** Renders the real routes with existing `services`, as a relaunch does. */
export async function launchApp(services: TestServices, url = '/'): Promise<void> {
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settleApp();
}

/** Renders the real routes over real SQLite and fakes. Jest's timers are fake afterwards. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestServices> {
  jest.useFakeTimers();
  const services = await createTestServices(options.now ?? TEST_NOW);
  const { database, clock } = services;
  if (options.sample) {
    await loadSampleLog(database, options.sample, clock.getNow());
    if (options.profile) await database.update(profiles).set(options.profile);
  } else {
    await database.insert(profiles).values(buildProfile(options.profile));
    await database.insert(medications).values(buildMedication(options.medication));
  }
  applyModes(services, options.modes ?? {});
  await options.seed?.(database, services);
  await launchApp(services, options.url);
  return services;
}

export async function pressButton(name: Name, { tapCount = 1 } = {}): Promise<void> {
  const button = await screen.findByRole('button', { name });
  for (let tap = 0; tap < tapCount; tap++) fireEvent.press(button);
  await settleApp();
}

export async function pressRadio(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await settleApp();
}

export async function setSwitch(name: Name, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
  await settleApp();
}

export async function typeText(label: Name, text: string): Promise<void> {
  const elements = await screen.findAllByLabelText(label);
  // A sheet can have the same name as its field.
  fireEvent.changeText(elements.at(-1)!, text);
  await settleApp();
}

/** Opens the row named `label` and enters `text` as `yyyy-MM-dd HH:mm`, `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(label: string, text: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(screen.getAllByTestId('date-time-picker').at(-1)!, text);
  await settleApp();
}

/** Sends the app to the background and resumes it, at `now` if that is given. */
export async function resumeApp(services: TestServices, now?: string): Promise<void> {
  act(() => services.appState.setStatus('background'));
  if (now) services.clock.setNow(new Date(now));
  act(() => services.appState.setStatus('active'));
  await settleApp();
}
