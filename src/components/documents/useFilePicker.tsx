import { type ReactNode, useState } from 'react';

import { findFileProblem } from '@/api/validation';
import type { Action } from '@/components/ui/ActionRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PickedFile, PickResult } from '@/services/types';
import { showToast } from '@/store/toastStore';

const MAX_PHOTO_SIDE_PIXELS = 2560;

type Source = 'camera' | 'library' | 'file';

interface FilePickerOptions {
  maxSidePixels?: number;
  maxPhotoCount?: number;
  /** Limits the File source. */
  mimeTypes?: string[];
  onPick: (files: [PickedFile, ...PickedFile[]], kind: 'photo' | 'file') => void;
}

interface FilePicker {
  actions: Record<Source, Action>;
  /** True while a picker is open or photos are being resized. */
  isBusy: boolean;
  /** The caller renders this: it is the dialog that appears when a permission is denied. */
  permissionNotice: ReactNode;
}

/** Picks from the camera, the photo library or the files, and refuses what cannot be uploaded. */
export function useFilePicker({
  maxSidePixels = MAX_PHOTO_SIDE_PIXELS,
  maxPhotoCount = 1,
  mimeTypes,
  onPick,
}: FilePickerOptions): FilePicker {
  const { mediaPicker, systemLinks } = useServices();
  const [deniedSource, setDeniedSource] = useState<Source | null>(null);

  const pickers: Record<Source, () => Promise<PickResult>> = {
    camera: () => mediaPicker.takePhoto({ maxSidePixels }),
    library: () => mediaPicker.pickPhotos({ maxSidePixels, maxCount: maxPhotoCount }),
    file: () => mediaPicker.pickFile({ mimeTypes }),
  };
  const picking = useAction(
    async (source: Source) => {
      const result = await pickers[source]();
      if (result.status === 'denied') setDeniedSource(source);
      if (result.status !== 'picked') return;

      const [firstFile, ...otherFiles] = result.files;
      const problem = result.files.map(findFileProblem).find(Boolean);
      if (problem) showToast(problem);
      else if (firstFile) onPick([firstFile, ...otherFiles], source === 'file' ? 'file' : 'photo');
    },
    { showError: () => showToast("That file can't be read. Try another.") },
  );

  return {
    actions: {
      camera: { icon: 'camera', label: 'Camera', onPress: () => picking.run('camera') },
      library: { icon: 'images', label: 'Photo library', onPress: () => picking.run('library') },
      file: { icon: 'document', label: 'File', onPress: () => picking.run('file') },
    },
    isBusy: picking.isPending,
    permissionNotice: deniedSource && (
      <ConfirmDialog
        title={deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off'}
        message="Turn it on for Chalkline in your phone's settings. You can still attach files."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={() => systemLinks.openAppSettings()}
        onClose={() => setDeniedSource(null)}
      />
    ),
  };
}
