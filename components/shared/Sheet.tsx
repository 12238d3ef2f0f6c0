import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '@/constants/layout';
import { SHEET_SPRING } from '@/constants/motion';

const CONTENT_GAP = 16;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t('common.closeSheet')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-borderStrong" />;
}

interface SheetProps {
  label: string;
  /** Called when the member dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** False for content with its own vertical gesture; the handle still drags the sheet. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that is open while mounted. Content taller than the screen scrolls. */
export function Sheet({
  label,
  onClose,
  isContentDraggable = true,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    void KeyboardController.dismiss();
    const sheet = sheetRef.current;
    sheet?.present();
    // Unlike the library's own close on unmount, `dismiss` cannot be interrupted by the keyboard.
    return () => sheet?.dismiss();
  }, []);

  // The library also reports the dismissal that follows an unmount, when `sheetRef` is null.
  function handleDismiss(): void {
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SHEET_SPRING}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={{
            gap: CONTENT_GAP,
            paddingHorizontal: PAGE_PADDING,
            paddingTop: CONTENT_GAP / 2,
            paddingBottom: insets.bottom + CONTENT_GAP,
          }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
