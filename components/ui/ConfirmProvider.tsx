import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContextProvider, type ConfirmOptions } from '@/contexts/ConfirmContext';
import { ModalStackProvider } from '@/contexts/ModalStackContext';

import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Provides `useConfirm` to the screens and to the sheets above them, and so contains the modal stack. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContextProvider value={confirm}>
      <ModalStackProvider>
        {children}
        {request && <ConfirmDialog {...request.options} onClose={closeDialog} />}
      </ModalStackProvider>
    </ConfirmContextProvider>
  );
}
