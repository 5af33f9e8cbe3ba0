import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message: string;
  /** Without it, the dialog cannot be dismissed. */
  onRequestClose?: () => void;
  /** Buttons or a progress bar. They scroll with the text, so that no warning is hidden behind them. */
  children: ReactNode;
}

export function Dialog({ title, message, onRequestClose = () => {}, children }: DialogProps): ReactNode {
  return (
    <ModalLayer title={title} onRequestClose={onRequestClose}>
      <Backdrop onPress={onRequestClose} />
      <SafeAreaView style={styles.container}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="section" isCentered>
              {title}
            </AppText>
            <AppText color="textBody" isCentered>
              {message}
            </AppText>
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Card>
      </SafeAreaView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    padding: 0,
    borderRadius: RADIUS.xl,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
