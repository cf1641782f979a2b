/** A fault in the source, whose message tells the operator what to do. */
export class ImportError extends Error {}

/** Overpass answers 200 with half of the cafés when a query runs out of time or memory. */
export function refuseUnfinishedAnswer(remark) {
  if (/error/i.test(remark)) {
    throw new ImportError(`Overpass did not finish this answer (${remark.trim()})`);
  }
}
