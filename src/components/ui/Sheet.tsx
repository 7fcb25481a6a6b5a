import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, radii, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { sheetPresence, useIsPresent } from './presence';
import { SheetScrollView } from './SheetScrollView';

const HANDLE_AREA_HEIGHT = 18;

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet as tall as its content, which grows to stay above the keyboard. Props reach the
 * content one render late, through a portal, so a form keeps its state in a child of the sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // Each opening mounts a new modal, so it never shares state with one that is still closing.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + spacing.screenEdge;

  useBackButton(onClose);
  useEffect(() => sheetPresence.register(), []);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The modal also reports the dismissal that follows its unmounting, when the ref is null.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      enableContentPanningGesture={false}
      stackBehavior="push"
      topInset={topInset}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetScrollView minTop={topInset + HANDLE_AREA_HEIGHT}>
        <SheetContent title={title} onClose={onClose}>
          {children}
        </SheetContent>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContent({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  // The portal keeps its last handlers while it closes, and a double tap would run them again.
  const isClosing = !useIsPresent(sheetPresence);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, isClosing && styles.closingContent]}
    >
      <View style={styles.titleRow}>
        <AppText role="heading" variant="figure" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', paddingTop: 10 },
  handle: { width: 40, height: 4, backgroundColor: colors.border, borderRadius: radii.pill },
  content: { ...contentColumn, gap: 12, paddingHorizontal: spacing.screenEdge },
  closingContent: { pointerEvents: 'box-only' },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -6 },
  title: { flex: 1 },
});
