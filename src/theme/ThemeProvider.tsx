import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import {
  configureFonts,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper';

import { COLORS, type Colors, type ColorScheme, FONT_FAMILIES } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  paperOverrides: Pick<MD3Theme, 'dark' | 'fonts'> & { colors: Partial<MD3Theme['colors']> };
  tailwindVariables: ReturnType<typeof vars>;
}

/** "#2563EB" becomes "37 99 235", the form that Tailwind combines with an opacity. */
function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function buildTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const variables = Object.entries(colors).map(([token, hexColor]) => [
    `--color-${token}`,
    getRgbChannels(hexColor),
  ]);
  return {
    scheme,
    colors,
    tailwindVariables: vars(Object.fromEntries(variables)),
    paperOverrides: {
      dark: scheme === 'dark',
      fonts: configureFonts({
        config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
      }),
      colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.border,
        onSurfaceVariant: colors.textSecondary,
        outline: colors.border,
        inverseSurface: colors.text,
        inverseOnSurface: colors.background,
        backdrop: `${colors.scrim}99`,
      },
    },
  };
}

const THEMES: Record<ColorScheme, Theme> = {
  light: buildTheme('light'),
  dark: buildTheme('dark'),
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Applies `scheme` to Tailwind classes, Paper components and `useTheme`. It can be nested. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  const theme = THEMES[scheme];
  // Importing Paper's own themes instead would add every Paper component to the bundle.
  const paperTheme = usePaperTheme<MD3Theme>(theme.paperOverrides);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <View className="flex-1 bg-background" style={theme.tailwindVariables}>
          {children}
        </View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Pick<Theme, 'scheme' | 'colors'> {
  return use(ThemeContext);
}
