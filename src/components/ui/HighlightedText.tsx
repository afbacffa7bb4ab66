import type { ReactNode } from 'react';

import { splitByMatches } from '@/lib/search';
import type { TextVariant } from '@/theme/tokens';

import { Text } from './Text';

interface HighlightedTextProps {
  text: string;
  query: string;
  /** The variant of the enclosing `Text`. */
  variant: TextVariant;
}

/** Marks the words of `query` in `text`. It goes inside a `Text`. */
export function HighlightedText({ text, query, variant }: HighlightedTextProps): ReactNode {
  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <Text
        key={index}
        variant={variant}
        weight="semibold"
        color="warning"
        className="bg-warningContainer"
      >
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
