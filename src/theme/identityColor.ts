import { sumBy } from '@/lib/collections';

import { type ColorScheme, IDENTITY_COLORS } from './tokens';

/** The color of a person or project. It depends on `id` alone, so every phone shows the same. */
export function getIdentityColor(id: string): Record<ColorScheme, string> {
  const index = sumBy(id, (character) => character.charCodeAt(0)) % IDENTITY_COLORS.length;
  return IDENTITY_COLORS[index] ?? IDENTITY_COLORS[0];
}
