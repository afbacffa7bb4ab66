import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textSecondary" className="pb-2">
      {title}
    </Text>
  );
}
