import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen. Its header and footer handle the top and bottom safe areas. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
