import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { encodePhoto } from './encodePhoto';
import { splitFileName } from './fileNames';
import { getErrorCode } from './getErrorCode';
import type { MediaPicker, PickedFile, PickResult } from './types';

export function createMediaPicker(getFileSize: (uri: string) => Promise<number>): MediaPicker {
  async function encodePhotos(
    assets: ImagePickerAsset[],
    maxSidePixels: number,
  ): Promise<PickResult> {
    const files: PickedFile[] = [];
    // In sequence, so that only one decoded photo is in memory.
    for (const asset of assets) {
      const { uri, width, height } = await encodePhoto(asset.uri, maxSidePixels);
      files.push({
        uri,
        fileName: `${splitFileName(asset.fileName || 'Photo').stem}.jpg`,
        mimeType: 'image/jpeg',
        sizeBytes: await getFileSize(uri),
        dimensions: { width, height },
      });
    }
    return { status: 'picked', files };
  }

  return {
    async takePhoto({ maxSidePixels }) {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      try {
        const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
        return assets ? await encodePhotos(assets, maxSidePixels) : { status: 'canceled' };
      } catch (error) {
        // Before Android 10, the camera also asks for the storage permission.
        if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
        throw error;
      }
    },

    // The system photo picker hands over only the selection, so it needs no permission.
    async pickPhotos({ maxSidePixels, maxCount }) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      // Android phones without the system photo picker ignore `selectionLimit`.
      return assets
        ? encodePhotos(assets.slice(0, maxCount), maxSidePixels)
        : { status: 'canceled' };
    },

    async pickFile({ mimeTypes }) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      const asset = assets?.[0];
      if (!asset) return { status: 'canceled' };
      const file: PickedFile = {
        uri: asset.uri,
        fileName: asset.name || 'File',
        mimeType: asset.mimeType || 'application/octet-stream',
        sizeBytes: await getFileSize(asset.uri),
      };
      return { status: 'picked', files: [file] };
    },
  };
}
