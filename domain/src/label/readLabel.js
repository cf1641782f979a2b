import { markCaptions } from './captions.js';
import { isCoffeeLabel } from './isCoffee.js';
import { linesOf } from './lines.js';
import { findNameAndRoaster } from './naming.js';
import { findNotes } from './notes.js';
import { findOrigin } from './origin.js';
import { findProcess } from './process.js';
import { findRoastDate } from './roastDate.js';
import { scannedFields } from './schema.js';
import { findWeight } from './weight.js';

const linesOfAll = (...findings) => findings.flatMap((finding) => finding?.lines ?? []);

function findFields(lines, { today, locale, shelfRoasters = [] }) {
  const tastingNotes = findNotes(lines);
  const facts = {
    tastingNotes,
    origin: findOrigin(lines),
    process: findProcess(lines, linesOfAll(tastingNotes)),
    roastDate: findRoastDate(lines, { today, locale }),
    weightG: findWeight(lines),
  };
  if (!isCoffeeLabel(lines, facts)) return {};
  const naming = findNameAndRoaster(lines, {
    factLines: linesOfAll(tastingNotes, facts.origin, facts.process).filter(
      (line) => !line.isProse,
    ),
    spokenFor: linesOfAll(tastingNotes, facts.roastDate),
    shelfRoasters,
  });
  return { ...facts, ...naming };
}

/**
 * A bag's fields, each with a confidence from 0 to 1, from the lines of text on its label.
 * A reading is `{text, confidence, x, y, width, height, angle}`, placed by its centre.
 * `shelfRoasters` are names that the user already has, and `locale` settles dates like 03/04/25.
 */
export function readLabel(readings, context) {
  const found = findFields(markCaptions(linesOf(readings)), context);
  const result = { confidence: {} };
  for (const [field, schema] of Object.entries(scannedFields.shape)) {
    // A value that no bag could hold is left empty.
    const { data } = found[field] ? schema.safeParse(found[field].value) : {};
    result[field] = data ?? schema.parse(undefined);
    result.confidence[field] = data ? Math.round(100 * found[field].confidence) / 100 : 0;
  }
  return result;
}
