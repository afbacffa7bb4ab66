import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling body of a screen that has no text field. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ gap: 16, padding: 16, paddingBottom: bottom + 16 }}>
      {children}
    </ScrollView>
  );
}
