import { createContext, use, type ReactElement } from 'react';

export interface SheetControls {
  /** Shows `element`, which renders a `Sheet`, above all screens and in place of an open sheet. */
  openSheet(element: ReactElement): void;
  /** For an outside event, which must not discard what the user typed in an open sheet. */
  openSheetIfNoneIsOpen(element: ReactElement): void;
  closeSheet(): void;
}

/** What the open `Sheet` needs from its host. */
export interface SheetLifecycle {
  isClosing: boolean;
  onClosed(): void;
}

export const SheetControlsContext = createContext<SheetControls | null>(null);
export const SheetLifecycleContext = createContext<SheetLifecycle | null>(null);

export function useSheet(): SheetControls {
  const controls = use(SheetControlsContext);
  if (!controls) throw new Error('useSheet requires a SheetControlsContext provider');
  return controls;
}
