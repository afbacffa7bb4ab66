import { createMediaPicker } from '@/services/mediaPicker';
import type { MediaPicker } from '@/services/types';

import type { Permission } from './ChalklineDev';
import { fetchBlob } from './fetchBlob';

/** The real pickers and photo encoding, with the permission denial that a browser lacks. */
export function createFakeMediaPicker(deniedPermissions: ReadonlySet<Permission>): MediaPicker {
  const mediaPicker = createMediaPicker(async (uri) => (await fetchBlob(uri)).size);

  return {
    ...mediaPicker,
    takePhoto: async (options) =>
      deniedPermissions.has('camera') ? { status: 'denied' } : mediaPicker.takePhoto(options),
    pickPhotos: async (options) =>
      deniedPermissions.has('photos') ? { status: 'denied' } : mediaPicker.pickPhotos(options),
  };
}
