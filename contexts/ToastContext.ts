import { createRequiredContext } from './createRequiredContext';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** `useToast()` returns a function that shows a toast, replacing the one on screen. */
export const [ToastContextProvider, useToast] = createRequiredContext<(options: ToastOptions) => void>('toast');
