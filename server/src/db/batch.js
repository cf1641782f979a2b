import DataLoader from 'dataloader';

const ROWS_PER_STATEMENT = 250;

/**
 * Lets the requests that arrive in one turn of the event loop share a query. `readMany(keys)` gives
 * one result for each key. Nothing is cached, so no answer is older than its request.
 */
export function batched(readMany, maxBatchSize) {
  const loader = new DataLoader(readMany, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}

/** Runs a query for each slice of a long list, and joins the results. */
export async function inSlices(values, query) {
  const results = [];
  for (let start = 0; start < values.length; start += ROWS_PER_STATEMENT) {
    results.push(await query(values.slice(start, start + ROWS_PER_STATEMENT)).execute());
  }
  return results.flat();
}
