const REPORTERS_TO_HIDE = 3;

export const canModerate = (user) => user?.role === 'moderator';

/** Only reviews hide by themselves; posts and offerings wait for a moderator. */
export const hidesPendingModeration = (targetType, reporterCount) =>
  targetType === 'review' && reporterCount >= REPORTERS_TO_HIDE;

/** Gathers reports into one case for each reported thing, in the order of their first report. */
export function casesOf(reports) {
  const cases = new Map();
  for (const report of reports) {
    const { targetType, targetId, target } = report;
    const id = `${targetType}/${targetId}`;
    if (!cases.has(id)) cases.set(id, { id, targetType, targetId, target, reports: [] });
    cases.get(id).reports.push(report);
  }
  return [...cases.values()];
}
