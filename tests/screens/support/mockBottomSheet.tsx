import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

export {
  BottomSheetBackdrop,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet/mock';

/** Unlike the library's own mock, this renders its content only while presented. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));
  if (!isPresented) return null;
  return (
    <>
      <Pressable testID="sheet-backdrop" onPress={dismiss} />
      <View>{children}</View>
    </>
  );
}
