import { useRemote } from './useRemote';

const NONE = {};

/** What the operator has set up: `{mapboxToken?, sentryDsn?, demoToken?}`. */
export const useServerOptions = () => useRemote('/auth/options').data ?? NONE;
