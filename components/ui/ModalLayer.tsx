import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';

import { useModalStack } from '@/contexts/ModalStackContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';

import { CoverableView } from './CoverableView';

interface ModalLayerProps {
  /** Spoken by screen readers when the layer opens. */
  title: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Shows `children` above the screens and below the alarm. Only the topmost layer is visible to screen readers. */
export function ModalLayer({ title, onRequestClose, children }: ModalLayerProps): ReactNode {
  const id = useId();
  const { modalIds, setModalIds } = useModalStack();
  useAnnouncement(title);
  useBackButton(onRequestClose);
  useEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);

  return (
    <Portal>
      <CoverableView key={id} isCovered={modalIds.at(-1) !== id} onAccessibilityEscape={onRequestClose}>
        {children}
      </CoverableView>
    </Portal>
  );
}
