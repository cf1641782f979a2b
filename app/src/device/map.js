/** Resolves to the street map component. Native Mapbox must never be mounted without a token. */
export const loadStreetMap = async () => (await import('./streetMap')).StreetMap;
