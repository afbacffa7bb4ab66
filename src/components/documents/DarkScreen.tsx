import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** A screen that is dark in both color schemes, so that nothing competes with an image. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ThemeProvider>
  );
}
