import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ErrorNotice } from './ErrorNotice';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

// Room for the focused field's bottom edge and its error.
const FOCUSED_FIELD_MARGIN = 40;

interface FormScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A failure that belongs to no single field. It appears above `footer`. */
  error?: string;
  footer?: ReactNode;
}

/** A screen whose focused field and main button stay above the keyboard. */
export function FormScreen({
  children,
  error,
  footer,
  ...headerProps
}: FormScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-4 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <ErrorNotice message={error} />
        {footer}
      </ScreenFooter>
    </Screen>
  );
}
