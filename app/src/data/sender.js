import { COLLECTIONS, keyOf, linksOf } from './collections.js';
import { errorMessage, fieldErrors, isGone, isRefusal, statusOf } from './errors.js';
import { realId } from './view.js';

export const MAX_ATTEMPTS = 5;
const UPLOAD_TIMEOUT_MS = 120_000;
const GONE = 'This was deleted on another device. Retry saves it again.';

/** The first entry that may be sent: nothing before it is for the same row or creates one it names. */
function nextToSend({ outbox, aliases }, wanted) {
  const [busy, uncreated] = [new Set(), new Set()];
  return outbox.find((entry) => {
    const row = `${entry.collection}/${realId(aliases, entry.collection, entry.rowId)}`;
    const held = busy.has(row) || linksOf(entry).some(([to, id]) => uncreated.has(`${to}/${id}`));
    busy.add(row);
    if (entry.action === 'create') uncreated.add(row);
    return !held && wanted(entry);
  });
}

/** Sends the outbox. Any step may be cut off and repeated. */
export function createSender({ store, request, outbox, confirmed, photos, aliases, exclusively }) {
  async function requestFor({ collection, rowId, action, body }) {
    const { url, method = 'put' } = COLLECTIONS[collection];
    if (collection !== 'photos') {
      const methods = { create: method, update: 'patch', remove: 'delete' };
      return { url: url(rowId), method: methods[action], data: body };
    }
    const data = await photos.formData(rowId, { key: rowId });
    const headers = { 'Content-Type': 'multipart/form-data' };
    return { url: url(), method: 'post', data, headers, timeout: UPLOAD_TIMEOUT_MS };
  }

  // The row is stored before its entry goes, so a crash between the two only repeats the write.
  async function accept(entry, row) {
    const { collection, rowId } = entry;
    const { list, shared } = COLLECTIONS[collection];
    if (collection === 'shops' && row && row.id !== rowId) {
      aliases.stage(rowId, row.id);
      await aliases.save(rowId);
    }
    if (list) {
      const id = row ? keyOf(collection, row) : realId(store.getState().aliases, collection, rowId);
      await confirmed.confirm(
        collection,
        id,
        row && { ...confirmed.rowsOf(collection).get(id), ...row },
      );
    }
    await outbox.drop([entry], ({ settling }) =>
      shared ? { settling: [...settling, { ...entry, state: 'waiting' }] } : {},
    );
  }

  const mark = (entry, changes) =>
    exclusively(async () => {
      // It may have been discarded or replaced while it was on its way.
      const current = outbox.entries().find(({ id }) => id === entry.id);
      if (current) await outbox.put([{ ...current, ...changes }]);
    });

  const serverIsUp = () =>
    request({ url: '/health' }).then(
      () => true,
      () => false,
    );

  /** Gives `sent`, `set aside`, `later` (try this one again) or `stop` (nothing can be sent now). */
  async function send(entry) {
    const { collection, action } = entry;
    let row;
    try {
      const { data } = await request(await requestFor(entry));
      if (action !== 'remove') row = data || undefined;
    } catch (error) {
      const ownRowIsGone = isGone(error) && COLLECTIONS[collection].patches;
      const alreadyDeleted =
        action === 'remove'
          ? isGone(error)
          : action === 'create' && ownRowIsGone && statusOf(error) === 410;
      if (!alreadyDeleted) return handleFailure(entry, error, ownRowIsGone && action === 'update');
    }
    await exclusively(() => accept(entry, row));
    return { outcome: 'sent' };
  }

  async function handleFailure(entry, error, gone = false) {
    const message = gone ? GONE : errorMessage(error);
    if (isRefusal(error)) {
      await mark(entry, { state: 'refused', message, fields: fieldErrors(error), gone });
      return { outcome: 'set aside' };
    }
    if (statusOf(error) === 429) {
      return { outcome: 'stop', waitMs: Number(error.response.headers['retry-after']) * 1000 || 0 };
    }
    // A failure counts against this write only when the server is otherwise well.
    if (!(await serverIsUp())) return { outcome: 'stop' };
    const attempts = entry.attempts + 1;
    const stuck = attempts >= MAX_ATTEMPTS;
    await mark(entry, stuck ? { attempts, state: 'stuck', message } : { attempts });
    return { outcome: stuck ? 'set aside' : 'later' };
  }

  /** Tries each entry of a lane once, and calls `onSent` for each that the server took. */
  return async function sendAll({ inLane, stuckToo, onSent }) {
    const tried = new Set();
    const wanted = (entry) =>
      inLane(entry) &&
      !tried.has(entry.id) &&
      (entry.state === 'waiting' || (stuckToo && entry.state === 'stuck'));
    let done = true;
    for (let entry; (entry = nextToSend(store.getState(), wanted));) {
      tried.add(entry.id);
      const { outcome, waitMs } = await send(entry);
      if (outcome === 'stop') return { done: false, stopped: true, waitMs };
      if (outcome === 'sent') onSent(entry);
      if (outcome === 'later') done = false;
    }
    return { done };
  };
}
