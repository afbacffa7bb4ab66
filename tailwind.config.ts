// @ts-expect-error The declaration file of nativewind/preset is empty.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS } from './src/theme/tokens';

// ThemeProvider sets each variable to the RGB channels of the active scheme.
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { field: '12px', button: '14px', card: '16px', bubble: '18px' },
      spacing: { touch: '44px', control: '52px' },
    },
  },
} satisfies Config;
