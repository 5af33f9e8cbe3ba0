import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModalStack } from '@/contexts/ModalStackContext';
import { useBackButton } from '@/hooks/useBackButton';

interface ModalLayerProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Shows `children` above the screens and below the alarm. Only the topmost layer is visible to screen readers. */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps): ReactNode {
  const id = useId();
  const { modalIds, setModalIds } = useModalStack();
  useBackButton(onRequestClose);
  useEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);

  return (
    <Portal>
      <View
        key={id}
        aria-hidden={modalIds.at(-1) !== id}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
