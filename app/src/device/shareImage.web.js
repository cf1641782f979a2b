export const SHARE_IMAGE = { label: 'Download image', icon: 'download' };

/** Downloads a mounted react-native-svg picture as a PNG of `size` pixels. */
export async function shareImage(svg, { fileName, size }) {
  const base64 = await new Promise((resolve) => svg.toDataURL(resolve, size));
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = fileName;
  link.click();
}
