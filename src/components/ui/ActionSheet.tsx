import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, ActionRow } from './ActionRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface SheetAction extends Action {
  /** The caller replaces the sheet with another step, so `onClose` is not called. */
  hasNextStep?: boolean;
}

interface ActionSheetProps {
  /** Names what the actions apply to. */
  title: string;
  /** `false` entries are skipped, so that an action can be conditional in place. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <View className="mb-1 border-b border-border px-4 pb-3">
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions
        .filter((action) => action !== false)
        .map(({ hasNextStep, ...action }) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              if (!hasNextStep) onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
