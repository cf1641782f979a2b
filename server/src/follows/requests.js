/** A public account has no requests: those that were waiting become followers. */
export async function acceptAllRequests({ db, events }, userId) {
  const accepted = await db
    .updateTable('follows')
    .set({ status: 'accepted' })
    .where('followeeId', '=', userId)
    .where('status', '=', 'pending')
    .returning(['followerId', 'followeeId'])
    .execute();
  for (const follow of accepted) await events.publish('follows-changed', follow);
}
