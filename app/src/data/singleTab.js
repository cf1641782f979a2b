/** Locks for an app that runs once: each name is a queue, and there is nobody to tell. */
export function singleTab() {
  const queues = new Map();
  return {
    shared: false,
    withLock(name, work) {
      const result = (queues.get(name) ?? Promise.resolve()).then(work);
      queues.set(name, Promise.allSettled([result]));
      return result;
    },
    announce: () => {},
    subscribe: () => () => {},
  };
}
