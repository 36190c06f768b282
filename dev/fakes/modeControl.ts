/** Selects which result a fake returns. The dev panel and the tests set it. */
export interface ModeControl<Mode extends string = string> {
  modes: readonly Mode[];
  getMode(): Mode;
  setMode(mode: Mode): void;
}

/** The first of `modes` is the initial mode. */
export function createModeControl<const Mode extends string>(
  modes: readonly Mode[],
): ModeControl<Mode> {
  let currentMode = modes[0];
  return {
    modes,
    getMode: () => currentMode,
    setMode(mode) {
      if (!modes.includes(mode))
        throw new Error(`mode "${mode}" is not one of: ${modes.join(', ')}`);
      currentMode = mode;
    },
  };
}
