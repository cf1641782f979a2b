import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../src/device');
const EXPORT = /^export (?:(?:async )?(?:function|const) (\w+)|\{([^}]+)\})/gm;

// Read as text, since a web twin cannot be loaded under a phone's preset.
const namesIn = (file) =>
  [...readFileSync(join(FOLDER, file), 'utf8').matchAll(EXPORT)]
    .flatMap(([, name, list]) => name ?? list.match(/\w+(?=\s*(?:,|$))/g))
    .sort();

test.each(readdirSync(FOLDER).filter((file) => file.endsWith('.web.js')))(
  '%s exports the same names as its twin',
  (file) => {
    expect(namesIn(file)).not.toEqual([]);
    expect(namesIn(file.replace('.web', ''))).toEqual(namesIn(file));
  },
);
