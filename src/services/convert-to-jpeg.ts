import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The server reads photos at this size, so more pixels only slow the upload. */
const MAX_PHOTO_SIZE_PX = 2800;
const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC, applies the EXIF orientation and removes the location. */
export async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE_PX)
    context.resize(width > height ? { width: MAX_PHOTO_SIZE_PX } : { height: MAX_PHOTO_SIZE_PX });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}
