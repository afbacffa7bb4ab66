import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_MESSAGE_LENGTH } from '@/hooks/useComposer';
import { useClientNames } from '@/hooks/useMembers';
import { usePermissions } from '@/hooks/usePermissions';
import { getFirstName, joinDetails } from '@/lib/text';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

/** The line under the input: a counter near the length limit, else which clients can read the chat. */
export function ComposerHint({ characterCount }: { characterCount: number }): ReactNode {
  const { canPostAsTeam } = usePermissions();
  const [clientName, ...otherClientNames] = useClientNames() ?? [];

  if (characterCount >= COUNTER_THRESHOLD) {
    const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
    const counter = `${characterCount.toLocaleString()} / ${MAX_MESSAGE_LENGTH.toLocaleString()}`;
    return (
      <Text
        variant="caption"
        color={isTooLong ? 'error' : 'textSecondary'}
        aria-live="polite"
        className="-my-0.5 text-center"
      >
        {joinDetails(isTooLong && 'Too long to send', counter)}
      </Text>
    );
  }
  if (!canPostAsTeam || !clientName) return null;
  const readers =
    otherClientNames.length > 0
      ? `${otherClientNames.length + 1} clients`
      : `${getFirstName(clientName)} (client)`;
  return (
    <View className="-my-0.5 flex-row items-center justify-center gap-1">
      <Icon name="eye-outline" size={14} />
      <Text variant="caption" color="textSecondary" className="shrink">
        {`${readers} can read this chat`}
      </Text>
    </View>
  );
}
