import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMessageFrame } from '@/components/messages/messageFrame';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';
import { useEntry } from '@/hooks/useEntry';
import { useSession } from '@/hooks/useSession';

export function UploadProgressBar({ path }: { path: string }): ReactNode {
  const fraction = useEntry(useSession().stores.transferProgress, path) ?? 0;
  return <ProgressBar fraction={fraction} label="Upload progress" />;
}

/** The progress and Cancel button of a card's attachment, while it is queued or uploading. */
export function UploadProgress({ path }: { path: string | undefined }): ReactNode {
  const { deliveryState, openMenu } = useMessageFrame();
  if (!path || deliveryState !== 'sending') return null;
  return (
    <View className="flex-row items-center gap-3 border-t border-border px-3">
      <View className="flex-1">
        <UploadProgressBar path={path} />
      </View>
      <TextButton
        label="Cancel"
        accessibilityLabel="Cancel upload"
        variant="secondary"
        onPress={openMenu}
      />
    </View>
  );
}
