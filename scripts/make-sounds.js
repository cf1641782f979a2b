// Writes the brew timer's sounds: `node scripts/make-sounds.js`.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const ATTACK_SECONDS = 0.005;

const SOUNDS = {
  tick: { seconds: 0.12, notes: [{ at: 0, hertz: 880 }] },
  step: {
    seconds: 0.6,
    notes: [
      { at: 0, hertz: 988 },
      { at: 0.13, hertz: 1319 },
    ],
  },
  end: {
    seconds: 1,
    notes: [
      { at: 0, hertz: 1047 },
      { at: 0.15, hertz: 1319 },
      { at: 0.3, hertz: 1568 },
    ],
  },
};

/** A struck bell: a quick attack, then a decay that is silent by `length`. */
function bell(time, hertz, length) {
  if (time < 0) return 0;
  const wave = Math.sin(2 * Math.PI * hertz * time) + 0.25 * Math.sin(4 * Math.PI * hertz * time);
  return 0.45 * wave * Math.min(1, time / ATTACK_SECONDS) * Math.exp((-6 * time) / length);
}

/** Mono, 16-bit PCM. */
function wavOf(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2),
  );
  return file;
}

for (const [name, { seconds, notes }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: seconds * RATE }, (_, index) =>
    notes.reduce((sum, { at, hertz }) => sum + bell(index / RATE - at, hertz, seconds - at), 0),
  );
  writeFileSync(new URL(`../app/assets/sounds/${name}.wav`, import.meta.url), wavOf(samples));
}
