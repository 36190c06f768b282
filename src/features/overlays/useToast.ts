import { createContext, use } from 'react';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export type ShowToast = (options: ToastOptions | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one, or hides it for null. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastContext provider');
  return showToast;
}
