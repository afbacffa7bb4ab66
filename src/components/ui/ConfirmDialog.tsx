import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MARGIN = 20;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Only the cancel button then dismisses the dialog, so that a stray tap loses nothing. */
  hasTypedText?: boolean;
  /** The dialog closes when this succeeds, and stays open with the reason when it fails. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  hasTypedText,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scrollViewRef = useRef<ScrollView>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const confirmation = useAction(
    async () => {
      setErrorMessage(undefined);
      await onConfirm();
      onClose();
    },
    { showError: setErrorMessage },
  );

  /** A text field or an error comes last, where a small screen would hide it. */
  function revealLastRow(): void {
    if (keyboardHeight > 0 || errorMessage) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!confirmation.isPending && !hasTypedText}
        onDismiss={onClose}
        style={{
          backgroundColor: colors.surface,
          borderRadius: 24,
          borderWidth: 1,
          borderColor: colors.border,
          marginHorizontal: MARGIN,
          marginTop: 0,
          marginBottom: keyboardHeight,
          maxHeight: height - top - Math.max(bottom, keyboardHeight) - MARGIN,
        }}
      >
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealLastRow}
          onContentSizeChange={revealLastRow}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-5"
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
          <ErrorNotice message={errorMessage} />
        </ScrollView>
        <View className="gap-2 p-5">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={confirmation.isPending}
            isDisabled={isConfirmDisabled}
            onPress={confirmation.run}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={confirmation.isPending}
            onPress={onClose}
          />
        </View>
      </Dialog>
    </Overlay>
  );
}
