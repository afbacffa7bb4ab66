import { encodePhoto } from './encodePhoto';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function encodeTestPhoto(width: number, height: number) {
  Object.assign(mockImage, { width, height });
  return encodePhoto('file:///photo.heic', 2560);
}

test.each([
  [4032, 3024, { width: 2560 }],
  [3024, 4032, { height: 2560 }],
])('bounds the long side of a %i × %i photo', async (width, height, expectedSize) => {
  await encodeTestPhoto(width, height);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  await encodeTestPhoto(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('encodes a small HEIC photo as JPEG', async () => {
  await encodeTestPhoto(800, 600);

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases the decoded images', async () => {
  await encodeTestPhoto(4032, 3024);

  expect(mockImage.release).toHaveBeenCalledTimes(2);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
