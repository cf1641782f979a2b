import axios, { AxiosError, CanceledError } from 'axios';

const TIMEOUT_MS = 15_000;

const isOurs = ({ status, data, headers, config }) =>
  status === 204 ||
  status === 304 ||
  // A Wi-Fi sign-in page answers every request with a 200.
  (!String(headers['content-type']).startsWith('text/html') &&
    (!!config.responseType || (typeof data === 'object' && data !== null)));

/**
 * The axios instance. A request that names an `accountId` is never sent with another account's
 * token, however long it has waited.
 */
export function createApi({ baseURL, adapter, session, onUnauthorized, onRenewed, onReachable }) {
  const api = axios.create({ baseURL, timeout: TIMEOUT_MS, ...(adapter && { adapter }) });
  const usedCurrentToken = (config) => !!config?.sentToken && config.sentToken === session().token;

  api.interceptors.request.use((config) => {
    const { token, userId } = session();
    if (config.accountId && config.accountId !== userId) throw new CanceledError('Signed out');
    if (token) config.headers.set('Authorization', `Bearer ${token}`);
    config.sentToken = token;
    return config;
  });

  api.interceptors.response.use(
    async (response) => {
      const ours = isOurs(response);
      onReachable(ours);
      if (!ours) {
        throw new AxiosError('Not our server', AxiosError.ERR_BAD_RESPONSE, response.config);
      }
      const renewed = response.headers['x-renewed-token'];
      if (renewed && usedCurrentToken(response.config)) await onRenewed(renewed);
      return response;
    },
    async (error) => {
      if (error.response) onReachable(true);
      else if (error.code === AxiosError.ERR_NETWORK) onReachable(false);
      if (error.response?.status === 401 && usedCurrentToken(error.config)) await onUnauthorized();
      throw error;
    },
  );

  return api;
}
