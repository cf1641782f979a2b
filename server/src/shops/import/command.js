import cliProgress from 'cli-progress';
import { importShops } from './importShops.js';

const LINES = [
  ['added', 'new'],
  ['updated', 'updated'],
  ['unchanged', 'unchanged'],
  ['adopted', 'matched by name and position to a café that was already here'],
  ['withoutId', 'without an OpenStreetMap id, so known by name and position'],
];
const SKIPPED_LINES = [
  ['nameless', 'cafés without a name'],
  ['unplaced', 'cafés without a position in degrees (for a way, export its centre or its nodes)'],
  ['notCafes', 'places that are neither amenity=cafe nor shop=coffee'],
];

const number = (count) => count.toLocaleString('en');

export function summaryText(summary) {
  const linesOf = (lines) =>
    lines
      .filter(([name]) => summary[name] > 0)
      .map(([name, meaning]) => `${number(summary[name]).padStart(9)} ${meaning}`);
  const skipped = linesOf(SKIPPED_LINES);
  const found = summary.cafes + summary.nameless + summary.unplaced;
  return [
    `Imported ${number(summary.cafes)} of ${number(found)} ${found === 1 ? 'café' : 'cafés'}`,
    ...linesOf(LINES),
    ...(skipped.length ? ['Skipped', ...skipped] : []),
    'Map data © OpenStreetMap contributors, ODbL 1.0',
  ].join('\n');
}

/** `importShops` for a terminal: a progress bar on standard error, then the summary. */
export async function importShopsCommand({ db, source }) {
  const bar = new cliProgress.SingleBar(
    { format: '{step} {bar} {percentage}%', noTTYOutput: true, clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  function showProgress({ step, done, total }) {
    if (!bar.isActive) bar.start(total, done, { step });
    bar.setTotal(total);
    bar.update(done, { step });
  }
  const summary = await importShops(db, source, showProgress).finally(() => bar.stop());
  console.log(summaryText(summary));
}
