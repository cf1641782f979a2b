import { JPEG_QUALITY, fittedSize } from '@coffee-guide/domain/reviews/photoSize';

// expo-image-manipulator resamples pixel by pixel in JavaScript on the web, freezing the page.
export async function shrinkPhoto(uri) {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fittedSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}
