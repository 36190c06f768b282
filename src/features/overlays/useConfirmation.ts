import { createContext, use, type ReactNode } from 'react';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Shown under `message`. */
  details?: ReactNode;
  /** Names the action. Never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation requires a ConfirmationContext provider');
  return requestConfirmation;
}
