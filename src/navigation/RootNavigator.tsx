import { NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';

import { OverlayHost } from '@/components/ui/Overlay';
import { useIncomingLinks } from '@/hooks/useIncomingLinks';
import { SessionContext } from '@/hooks/useSession';
import { useAuthState } from '@/hooks/useSessionManager';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: NAVIGATION_FONTS,
      colors: { ...colors, card: colors.surface, notification: colors.primary },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const { session } = useAuthState();
  useIncomingLinks();

  if (!session) {
    return (
      <NavigationRoot>
        <SignedOutStack />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <NavigationRoot>
          <SignedInStack />
        </NavigationRoot>
      </QueryClientProvider>
    </SessionContext>
  );
}
