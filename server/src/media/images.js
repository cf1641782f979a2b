import { MAX_PHOTO_PIXELS, PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '@coffee-guide/domain/limits';
import { photoRefusal } from './upload.js';

// sharp also draws SVG, which is a program more than a photo. `heif` here means AVIF.
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);
const JPEG_QUALITY = 82;

function refuseUnreadable() {
  throw photoRefusal(415, 'That file could not be read as a photo. Use a JPEG, PNG or WebP.');
}

/**
 * Upright sRGB pixels within 1280 px, as sharp's `{data, info}` with three channels. Nothing else
 * of the file survives, so neither does its location. Refuses what is not a photo.
 */
export async function decodePhoto(bytes) {
  const { default: sharp } = await import('sharp');
  if (bytes.length === 0) refuseUnreadable();
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.has(format)) refuseUnreadable();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw photoRefusal(413, `A photo can have up to ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  }
  return image
    .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
}

/** The JPEG for each size that is served. */
export async function encodeSizes({ data, info }) {
  const { default: sharp } = await import('sharp');
  const jpegWithin = (edge) =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  const [full, thumb] = await Promise.all([PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX].map(jpegWithin));
  return { full, thumb };
}
