import sharp from 'sharp';

export const smallPhoto = () =>
  sharp({ create: { width: 40, height: 30, channels: 3, background: 'brown' } })
    .jpeg()
    .toBuffer();
