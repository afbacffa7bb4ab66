import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';

import { Overlay } from './Overlay';

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close menu"
    />
  );
}

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, open for as long as it is mounted. */
export function Sheet({ onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Overlay>
      <BottomSheet
        ref={sheetRef}
        // Otherwise VoiceOver treats the sheet as one element and cannot reach its buttons.
        accessible={false}
        accessibilityRole="menu"
        accessibilityLabel="Menu"
        enablePanDownToClose
        topInset={top + 24}
        onClose={onClose}
        backdropComponent={SheetBackdrop}
        backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 24 }}
        handleIndicatorStyle={{ backgroundColor: colors.inputBorder, width: 40 }}
      >
        <BottomSheetScrollView>
          <View aria-modal onAccessibilityEscape={onClose} style={{ paddingBottom: bottom + 12 }}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
