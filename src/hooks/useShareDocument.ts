import { ServerUnreachableError } from '@/api/errors';
import type { Document } from '@/api/types';
import { showToast } from '@/store/toastStore';
import { getContentFile } from '@/sync/files/filePaths';

import { useAction, type UserAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Downloads a document unless it is cached, then opens it in the share sheet. */
export function useShareDocument(): UserAction<[Document]> {
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { userId, sync } = useSession();
  return useAction(
    async (document: Document) => {
      const file = getContentFile(userId, document);
      await sync.fileCache.fetchFile(file);
      // A long download must not interrupt whatever the user has moved on to.
      if (!navigation.isFocused()) return;
      await sharing.shareFile({
        path: file.path,
        fileName: document.fileName,
        mimeType: document.mimeType,
      });
    },
    {
      showError: (message, error) =>
        showToast(
          error instanceof ServerUnreachableError
            ? "This file isn't saved on your phone. Connect to download it."
            : message,
        ),
    },
  );
}
