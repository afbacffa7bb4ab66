import { getDocumentAsync } from 'expo-document-picker';
import {
  type CameraPermissionResponse,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createMediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-image-manipulator', () => {
  const result = { uri: 'file:///encoded.jpg', width: 600, height: 800 };
  const image = { ...result, saveAsync: async () => result, release: jest.fn() };
  return {
    ImageManipulator: {
      manipulate: () => ({ renderAsync: async () => image, release: jest.fn() }),
    },
    SaveFormat: {},
  };
});

const SIZE_ON_DISK_BYTES = 1234;
const CANCELED_RESULT = { canceled: true, assets: null } as const;
const PHOTO_OPTIONS = { maxSidePixels: 2560, maxCount: 2 };

const mediaPicker = createMediaPicker(async () => SIZE_ON_DISK_BYTES);

function buildPhotoResult(...fileNames: (string | null)[]) {
  const assets = fileNames.map((fileName) => ({
    uri: 'file:///original',
    fileName,
    width: 0,
    height: 0,
  }));
  return { canceled: false as const, assets };
}

describe('takePhoto', () => {
  test('returns the encoded photo', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValueOnce(buildPhotoResult(null));

    expect(await mediaPicker.takePhoto(PHOTO_OPTIONS)).toEqual({
      status: 'picked',
      files: [
        {
          uri: 'file:///encoded.jpg',
          fileName: 'Photo.jpg',
          mimeType: 'image/jpeg',
          sizeBytes: SIZE_ON_DISK_BYTES,
          dimensions: { width: 600, height: 800 },
        },
      ],
    });
  });

  test('reports a denied camera permission', async () => {
    jest
      .mocked(requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as CameraPermissionResponse);

    expect(await mediaPicker.takePhoto(PHOTO_OPTIONS)).toEqual({ status: 'denied' });
  });

  test('reports a denied storage permission', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    jest.mocked(launchCameraAsync).mockRejectedValueOnce(error);

    expect(await mediaPicker.takePhoto(PHOTO_OPTIONS)).toEqual({ status: 'denied' });
  });

  test('rejects on any other failure', async () => {
    jest.mocked(launchCameraAsync).mockRejectedValueOnce(new Error('no camera'));

    await expect(mediaPicker.takePhoto(PHOTO_OPTIONS)).rejects.toThrow('no camera');
  });

  test('reports a cancellation', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValueOnce(CANCELED_RESULT);

    expect(await mediaPicker.takePhoto(PHOTO_OPTIONS)).toEqual({ status: 'canceled' });
  });
});

describe('pickPhotos', () => {
  test('gives a HEIC photo the JPEG extension', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(buildPhotoResult('IMG_1.HEIC'));

    expect(await mediaPicker.pickPhotos(PHOTO_OPTIONS)).toMatchObject({
      files: [{ fileName: 'IMG_1.jpg' }],
    });
  });

  test('returns at most maxCount photos', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(buildPhotoResult('1', '2', '3'));

    expect(await mediaPicker.pickPhotos(PHOTO_OPTIONS)).toMatchObject({
      files: [{ fileName: '1.jpg' }, { fileName: '2.jpg' }],
    });
  });

  test('reports a cancellation', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(CANCELED_RESULT);

    expect(await mediaPicker.pickPhotos(PHOTO_OPTIONS)).toEqual({ status: 'canceled' });
  });
});

describe('pickFile', () => {
  test('supplies the size and type that the picker omits', async () => {
    const asset = { uri: 'file:///copy', name: '12" tile.dwg', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });

    expect(await mediaPicker.pickFile({})).toEqual({
      status: 'picked',
      files: [
        {
          uri: 'file:///copy',
          fileName: '12" tile.dwg',
          mimeType: 'application/octet-stream',
          sizeBytes: SIZE_ON_DISK_BYTES,
        },
      ],
    });
  });

  test('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce(CANCELED_RESULT);

    expect(await mediaPicker.pickFile({})).toEqual({ status: 'canceled' });
  });
});
