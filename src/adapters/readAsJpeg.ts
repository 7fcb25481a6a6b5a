import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './camera/cameraAdapter';

/** Enough for a report, and more than the 1280 px at which the server matches a photo set. */
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Reads and deletes the cache file at `uri`. Re-encoding also applies the EXIF orientation,
 * converts HEIC and removes the EXIF position.
 */
export async function readAsJpeg(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes about 50 MB, which a photo set cannot leave to the garbage collector.
  for (const sharedObject of [context, original, resized]) sharedObject.release();

  const file = new File(saved.uri);
  const jpegBytes = await file.bytes();
  file.delete();
  new File(uri).delete();
  return { jpegBytes, widthPx: saved.width, heightPx: saved.height };
}
