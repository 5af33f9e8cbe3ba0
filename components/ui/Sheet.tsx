import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NARROW_CONTENT_MAX_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** The sheet is open while it is mounted, so `onClose` unmounts it. */
  onClose: () => void;
  canSwipeToClose?: boolean;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Room for the label above a focused input. */
const INPUT_TOP_CLEARANCE = 48;

interface SheetControls {
  // The library remounts a `footerComponent` whose identity changes, so the footer's content travels by context.
  footer: ReactNode;
  /** The sheet keeps this input in view when the keyboard shrinks it. */
  setFocusedInput: (input: HostInstance | null) => void;
}

const SheetContext = createContext<SheetControls | null>(null);

/** Null outside a sheet. */
export function useSheet(): SheetControls | null {
  return useContext(SheetContext);
}

// The library's own background and handle are announced as sliders, though nothing adjusts them.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{useSheet()?.footer}</BottomSheetFooter>;
}

export function Sheet({ title, subtitle, onClose, canSwipeToClose = true, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const [focusedInput, setFocusedInput] = useState<HostInstance | null>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (contentRef.current === null) return;
    focusedInput?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - INPUT_TOP_CLEARANCE, animated: false }),
    );
  }

  const footerView = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={footer ? [styles.footer, { paddingBottom: insets.bottom + SPACING.md }] : { height: insets.bottom }}
    >
      {footer}
    </View>
  );

  return (
    <ModalLayer title={title} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <SheetContext.Provider value={{ footer: footerView, setFocusedInput }}>
        <BottomSheet
          accessible={false}
          onClose={onClose}
          enablePanDownToClose={canSwipeToClose}
          // Dragging the content would compete with the pickers and sliders in it.
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          // After a rotation the library ignores a move to position 0, so the tallest sheet leaves a gap above it.
          maxDynamicContentSize={height - insets.top - SPACING.sm}
          footerComponent={SheetFooter}
          style={{ marginHorizontal: Math.max(0, (width - NARROW_CONTENT_MAX_WIDTH) / 2) }}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedInput}
          >
            <View ref={contentRef} style={[styles.content, { paddingBottom: footerHeight + SPACING.md }]}>
              <View>
                <View style={styles.titleRow}>
                  <AppText role="heading" variant="title" isCentered style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="xmark" label="Close" color="textSecondary" onPress={onClose} />
                </View>
                {subtitle !== undefined && (
                  <AppText color="textSecondary" isCentered>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext.Provider>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', marginHorizontal: -SPACING.md, paddingLeft: TOUCH_TARGET_SIZE },
  title: { flex: 1, alignSelf: 'center' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
