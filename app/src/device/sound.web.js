import { Asset } from 'expo-asset';
import { SOUND_FILES } from './soundFiles';

const player = new Audio();

/**
 * Rejects when the browser blocks sound. One element plays everything, because Safari lets only
 * an element that a tap has started play again later.
 */
export async function playSound(name) {
  player.src = Asset.fromModule(SOUND_FILES[name]).uri;
  await player.play();
}
