import clsx from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={clsx(index > 0 && 'border-t border-border')}>
              {row}
            </View>
          ))}
      </Card>
    </View>
  );
}
