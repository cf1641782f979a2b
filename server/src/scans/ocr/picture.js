import { Image } from 'paddleocr';
import sharp from 'sharp';

/** The recogniser's form of sharp's raw pixels. */
export const pictureOf = ({ data, info }) =>
  new Image(info.width, info.height, info.channels, new Uint8Array(data));

/** The picture turned clockwise by `angle` radians, and where a box of the old one now lies. */
export async function turnPicture(picture, angle) {
  const { data, width, height, channels } = picture;
  const turned = pictureOf(
    await sharp(data, { raw: { width, height, channels } })
      .rotate((angle * 180) / Math.PI, { background: 'gray' })
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const moveBox = (box) => {
    const [x, y] = [box.x - width / 2, box.y - height / 2];
    return {
      ...box,
      x: turned.width / 2 + x * cos - y * sin,
      y: turned.height / 2 + x * sin + y * cos,
      angle: box.angle + angle,
    };
  };
  return { turned, moveBox };
}
