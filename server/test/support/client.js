export const injectInto = (app) => async (request) => {
  const { statusCode, headers, rawPayload } = await app.inject(request);
  return { status: statusCode, headers, bytes: rawPayload };
};

export const fetchFrom =
  (origin) =>
  async ({ method, url, query, headers, payload }) => {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(
      `${origin}${url}${query ? `?${new URLSearchParams(query)}` : ''}`,
      {
        method,
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
        body: isJson ? JSON.stringify(payload) : payload,
      },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  };

/** `get(path, query)`, `put(path, body)` and so on, each giving `{status, body, headers}`. */
export function clientOf(send, getToken) {
  async function request(method, url, { headers, ...options } = {}) {
    const token = await getToken?.();
    const { bytes, ...answer } = await send({
      method,
      url: `/api${url}`,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      ...options,
    });
    const isJson = bytes.length > 0 && answer.headers['content-type']?.includes('json');
    return { ...answer, body: isJson ? JSON.parse(bytes) : bytes };
  }
  const withBody = (method) => (url, payload) => request(method, url, { payload });
  return {
    request,
    get: (url, query) => request('GET', url, { query }),
    put: withBody('PUT'),
    post: withBody('POST'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),

    /** Posts multipart fields in order. A Buffer is sent as a file. */
    upload(url, fields) {
      const payload = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (Buffer.isBuffer(value)) payload.append(name, new Blob([value]), 'photo.jpg');
        else payload.append(name, value);
      }
      return request('POST', url, { payload });
    },

    /** The items of every page of a list. */
    async all(url, query) {
      const { items, next } = (await request('GET', url, { query })).body;
      return next ? [...items, ...(await this.all(url, { ...query, cursor: next }))] : items;
    },
  };
}
