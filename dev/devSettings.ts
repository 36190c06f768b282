import type { Services } from '@/services/services';

import type { FakeClock } from './fakes/createFakeClock';
import type { ModeControl } from './fakes/modeControl';

const STORAGE_KEY = 'devSettings';

export type DevServices = Services & { clock: FakeClock };

interface DevSettings {
  clockOffsetMs: number;
  modes: Record<string, string>;
}

/** Returns the mode control of each fake in `services`, with the service's name. */
export function listModeControls(services: Services): [name: string, control: ModeControl][] {
  return Object.entries(services).flatMap(([name, service]) =>
    service.control ? [[name, service.control]] : [],
  );
}

export function applyModes(services: Services, modes: Record<string, string>): void {
  for (const [name, control] of listModeControls(services)) {
    if (name in modes) control.setMode(modes[name]);
  }
}

/** Stores the clock and the modes, so that they survive a reload. */
export function saveDevSettings(services: DevServices): Promise<void> {
  const settings: DevSettings = {
    clockOffsetMs: services.clock.getNow().getTime() - Date.now(),
    modes: Object.fromEntries(
      listModeControls(services).map(([name, control]) => [name, control.getMode()]),
    ),
  };
  return services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export async function restoreDevSettings(services: DevServices): Promise<DevServices> {
  const json = await services.keyValueStorage.getItem(STORAGE_KEY);
  if (json) {
    const settings: DevSettings = JSON.parse(json);
    services.clock.setNow(new Date(Date.now() + settings.clockOffsetMs));
    applyModes(services, settings.modes);
  }
  return services;
}
