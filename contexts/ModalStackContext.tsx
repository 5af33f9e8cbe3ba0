import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type Dispatch, type PropsWithChildren, type ReactNode, type SetStateAction } from 'react';

import { CoverableView } from '@/components/ui/CoverableView';

import { createRequiredContext } from './createRequiredContext';

interface ModalStack {
  /** Open sheets and dialogs, topmost last. */
  modalIds: string[];
  setModalIds: Dispatch<SetStateAction<string[]>>;
}

const [Provider, useModalStack] = createRequiredContext<ModalStack>('modal stack');
export { useModalStack };

/** Hosts sheets and dialogs in the view tree. A native `Modal` would cover the alarm overlay, so the app has none. */
export function ModalStackProvider({ children }: PropsWithChildren): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);
  return (
    <Provider value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <CoverableView isCovered={modalIds.length > 0}>{children}</CoverableView>
        <PortalHost name="root" />
      </PortalProvider>
    </Provider>
  );
}
