import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { filesAt, inProject } from './project.js';

const require = createRequire(inProject('app/package.json'));
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Writes an icon font and glyph map that hold only the icons the app's source names. */
export async function writeIconSubset(folder) {
  const source = filesAt(inProject('app/src'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const strings = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const glyphs = Object.entries(require(`${ICONS}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
    strings.has(name),
  );
  const font = await require('subset-font')(
    readFileSync(require.resolve(`${ICONS}/Fonts/MaterialIcons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { noLayoutClosure: true },
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'MaterialIcons.ttf'), font);
  writeFileSync(join(folder, 'MaterialIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}
