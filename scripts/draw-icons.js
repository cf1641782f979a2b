// Renders the app icon and splash image from app/assets/mark.svg.
import sharp from 'sharp';
import { inProject } from './lib/project.js';

const mark = (size) => sharp(inProject('app/assets/mark.svg'), { density: 1200 }).resize(size);

await mark(1024).png({ palette: true }).toFile(inProject('app/assets/mark.png'));
// iOS shows the whole square, where Android crops to the middle, so the mark is larger here.
await mark(1280)
  .extract({ left: 128, top: 128, width: 1024, height: 1024 })
  .flatten({ background: '#D0EBFF' })
  .png({ palette: true })
  .toFile(inProject('app/assets/icon.png'));
