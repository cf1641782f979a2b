import { PHOTO_EDGE_PX } from '../limits.js';

export const JPEG_QUALITY = 0.85;

/** The size to which a photo shrinks before it leaves the device. A small one stays as it is. */
export function fittedSize({ width, height }) {
  const scale = Math.min(1, PHOTO_EDGE_PX / Math.max(width, height));
  const scaled = (pixels) => Math.max(1, Math.round(pixels * scale));
  return { width: scaled(width), height: scaled(height) };
}
