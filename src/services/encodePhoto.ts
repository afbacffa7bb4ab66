import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

// Keeps a tape measure's markings legible in a file that is small enough for a weak signal.
const JPEG_QUALITY = 0.8;

/**
 * Saves the photo at `uri` as an upright JPEG whose long side is at most `maxSidePixels`.
 * A small photo is encoded too, because that converts HEIC and drops the EXIF location.
 */
export async function encodePhoto(uri: string, maxSidePixels: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike a picker's dimensions, these always have the EXIF orientation applied.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
  }

  const outputImage = await context.renderAsync();
  const result = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes about 50 MB, too much to leave to the garbage collector in a batch.
  [outputImage, originalImage, context].forEach((nativeObject) => nativeObject.release());
  return result;
}
