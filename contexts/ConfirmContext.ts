import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a message. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** `useConfirm()` returns a function that shows a dialog and resolves with whether it was confirmed. */
export const [ConfirmContextProvider, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('confirm');
