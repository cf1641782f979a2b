import DataLoader from 'dataloader';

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
