import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_BUTTON_WIDTH = 96;

/** Lays buttons side by side in equal widths, and stacks them when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button, index) => (
        <View key={index} className="grow" style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}>
          {button}
        </View>
      ))}
    </View>
  );
}
