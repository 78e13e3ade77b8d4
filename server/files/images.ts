import sharp from 'sharp';
import { refuseField } from '@jobwren/domain/core/refusal';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { MAX_PHOTO_MEGAPIXELS } from '@jobwren/domain/files/limits';

const MAX_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const THUMBNAIL_DIMENSION = 480;

// Each photo is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

const refuseUnreadablePhoto = () => refuseField('file', 'files.unreadablePhoto');

/** Returns an upright JPEG within `maxDimension` pixels, without the source's EXIF metadata. */
export const resizePhoto = (path: string, maxDimension: number): Promise<Buffer> =>
  // The default, `failOn: 'warning'`, also rejects photos that decode correctly.
  sharp(path, { limitInputPixels: MAX_PIXELS, failOn: 'truncated' })
    .autoOrient()
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** Checks a photo's format and pixel count. Returns the MIME type of its actual content. */
export async function checkPhoto(path: string, refuseUnreadable: () => never): Promise<string> {
  // `metadata` reads the header only, so the pixel limit is checked before anything is decoded.
  const { format, width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  const mime = `image/${format}`;
  if (!isPhoto({ mime })) {
    refuseUnreadable();
  }
  if (width * height > MAX_PIXELS) {
    refuseField('file', 'files.tooManyPixels', { limit: MAX_PHOTO_MEGAPIXELS }, 413);
  }
  return mime;
}

/** Validates an uploaded photo. Returns its thumbnail, and the MIME type of its actual content. */
export async function processPhoto(path: string): Promise<{ mime: string; thumbnail: Buffer }> {
  const mime = await checkPhoto(path, refuseUnreadablePhoto);
  const thumbnail = await resizePhoto(path, THUMBNAIL_DIMENSION).catch(refuseUnreadablePhoto);
  return { mime, thumbnail };
}
