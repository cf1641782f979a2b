import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_FILES } from './soundFiles';

let ready;

async function loadPlayers() {
  // A kitchen timer has to be heard on a silenced phone, and must not stop the radio.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return new Map(
    Object.entries(SOUND_FILES).map(([name, file]) => [name, createAudioPlayer(file)]),
  );
}

export async function playSound(name) {
  const player = (await (ready ??= loadPlayers())).get(name);
  // A player stays at the end of what it has played.
  await player.seekTo(0);
  player.play();
}
