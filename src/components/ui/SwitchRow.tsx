import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAction } from '@/hooks/useAction';

import { ActionRow } from './ActionRow';
import type { IconName } from './Icon';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  /** The switch moves at once, and moves back with a toast if this rejects. */
  onSave: (isOn: boolean) => Promise<void>;
}

/** The whole row is the switch, since a native switch is too small a target for a gloved hand. */
export function SwitchRow({ icon, label, isOn: isSavedOn, onSave }: SwitchRowProps): ReactNode {
  const [requestedValue, setRequestedValue] = useState(isSavedOn);
  const saving = useAction((value: boolean) => {
    setRequestedValue(value);
    return onSave(value);
  });
  const isOn = saving.isPending ? requestedValue : isSavedOn;
  return (
    <ActionRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      onPress={() => saving.run(!isOn)}
      trailing={
        <View
          className={clsx(
            'w-12 items-start rounded-full p-0.5',
            isOn ? 'bg-primary' : 'bg-inputBorder',
          )}
        >
          <Animated.View
            style={{
              transform: [{ translateX: isOn ? 20 : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 150,
            }}
          >
            <View className="size-6 rounded-full bg-onPrimary" />
          </Animated.View>
        </View>
      }
    />
  );
}
