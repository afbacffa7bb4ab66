import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { readData } from '@/api/client';
import type { User } from '@/api/types';
import { useFilePicker } from '@/components/documents/useFilePicker';
import { Avatar } from '@/components/people/Avatar';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useCurrentUser, useSession } from '@/hooks/useSession';
import type { PickedFile } from '@/services/types';
import { getOutboxPath } from '@/sync/files/filePaths';

// Sharp at the largest size that the app shows, on a 3× screen.
const AVATAR_SIDE_PIXELS = 512;

export function ProfilePhotoEditor(): ReactNode {
  const { api, fileClient, services, stores } = useSession();
  const { id, displayName, avatarUrl } = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const upload = useAction(async ({ uri, mimeType }: PickedFile) => {
    const path = getOutboxPath(id, services.createUuid());
    await services.fileStore.importFile(uri, path);
    try {
      const urlPath = '/api/v1/me/avatar';
      stores.user.setState(
        await fileClient.uploadFile<User>({ method: 'PUT', urlPath, path, mimeType, fields: {} }),
      );
    } finally {
      await services.fileStore.deletePath(path);
    }
  });
  const removal = useAction(async () => {
    stores.user.setState(await readData(api.DELETE('/api/v1/me/avatar')));
  });
  const picker = useFilePicker({
    maxSidePixels: AVATAR_SIDE_PIXELS,
    onPick: ([file]) => upload.run(file),
  });

  return (
    <View className="items-center gap-3 py-2">
      <Avatar id={id} name={displayName} avatarUrl={avatarUrl} size={104} />
      <Button
        label={avatarUrl ? 'Change photo' : 'Add photo'}
        icon="camera"
        variant="tonal"
        size="compact"
        isBusy={upload.isPending || removal.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Only people who share a project with you see your photo."
          actions={[
            picker.actions.camera,
            picker.actions.library,
            avatarUrl !== null && {
              icon: 'trash-outline',
              label: 'Remove photo',
              isDestructive: true,
              onPress: removal.run,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {picker.permissionNotice}
    </View>
  );
}
