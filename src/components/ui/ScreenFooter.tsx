import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenFooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** Sets the footer off from a list that scrolls behind it. */
  isRaised?: boolean;
}

/** Holds a screen's main actions above the home bar, and above the keyboard while it is open. */
export function ScreenFooter({ isRaised = false, ...props }: ScreenFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className={clsx(
          'gap-2 px-4 pt-3',
          isRaised ? 'border-t border-border bg-surface' : 'bg-background',
        )}
        style={{ paddingBottom: bottom + 12 }}
        {...props}
      />
    </KeyboardStickyView>
  );
}
