import { sql } from 'kysely';
import {
  brewsCountFrom,
  homesBox,
  livesNear,
  TOP_BREWERS,
} from '@coffee-guide/domain/social/topBrewers';
import { lock } from '../db/lock.js';
import { seenBy, selectPeople } from '../follows/visibility.js';
import { recountTallies } from './recentBrews.js';

const { listed, minBrews } = TOP_BREWERS;

function contendersAround(position) {
  const { south, north, lngRanges } = homesBox(position);
  return (eb) =>
    eb.and([
      // Literals, so that the planner can match them to the partial index.
      eb('privacy', '=', sql.lit('public')),
      eb('recentBrews', '>=', sql.lit(minBrews)),
      eb.between('homeLat', south, north),
      eb.or(lngRanges.map(([west, east]) => eb.between('homeLng', west, east))),
    ]);
}

async function leadersByTally(db, position) {
  // The box's corners are outside the circle, so it may take more rows to fill the list.
  for (let limit = listed * 2; ; limit *= 8) {
    const rows = await db
      .selectFrom('users')
      .select(['id', 'homeLat', 'homeLng', 'recentBrews', 'oldestRecentBrewAt'])
      .where(contendersAround(position))
      .orderBy('recentBrews', 'desc')
      .orderBy('id')
      .limit(limit)
      .execute();
    const near = rows.filter((row) => livesNear(position, row));
    if (near.length >= listed || rows.length < limit) return near.slice(0, listed);
  }
}

export async function topBrewers(db, viewerId, position, now) {
  const since = brewsCountFrom(now);
  let leaders = await leadersByTally(db, position);
  // An outdated tally is only ever too high, so the list is right when the leaders' own are current.
  if (leaders.some((leader) => leader.oldestRecentBrewAt < since)) {
    const outdated = (eb) => contendersAround(position)(eb).and('oldestRecentBrewAt', '<', since);
    await db.transaction().execute(async (trx) => {
      await lock(trx, 'top-brewers');
      await recountTallies(trx, outdated, now);
    });
    leaders = await leadersByTally(db, position);
  }
  if (leaders.length === 0) return [];

  const people = await selectPeople(db, viewerId)
    .select('recentBrews as brewCount')
    .where(
      'users.id',
      'in',
      leaders.map(({ id }) => id),
    )
    .orderBy('recentBrews', 'desc')
    .orderBy('users.id')
    .execute();
  return people.map(seenBy(viewerId));
}
