export { FlavorWheel } from './FlavorWheel';
