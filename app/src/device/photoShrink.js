import { JPEG_QUALITY, fittedSize } from '@coffee-guide/domain/reviews/photoSize';

/** Gives the uri of an upright JPEG copy of the picture, at most 1280 px on its longer side. */
export async function shrinkPhoto(uri) {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // The picture's own size, once turned upright, is only known after it has been decoded.
    images.push(await context.renderAsync());
    images.push(await context.resize(fittedSize(images[0])).renderAsync());
    const saved = await images[1].saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return saved.uri;
  } finally {
    [context, ...images].forEach((shared) => shared.release());
  }
}
