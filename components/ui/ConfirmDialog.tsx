import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { ConfirmOptions } from '@/contexts/ConfirmContext';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const cancel = (): void => onClose(false);
  return (
    <ModalLayer onRequestClose={cancel}>
      <View style={styles.container}>
        <Backdrop onPress={cancel} />
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.stack}>
            <AppText role="heading" variant="section" isCentered>
              {title}
            </AppText>
            <AppText color="textBody" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.stack}>
            <Button label={confirmLabel} tone={isDestructive ? 'danger' : 'tint'} onPress={() => onClose(true)} />
            {cancelLabel !== null && <Button label={cancelLabel} variant="outline" onPress={cancel} />}
          </View>
        </Card>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderRadius: RADIUS.xl,
  },
  scrollView: { flexGrow: 0 },
  stack: { gap: SPACING.sm },
});
