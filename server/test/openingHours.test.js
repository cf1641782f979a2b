import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { dayText } from '@coffee-guide/domain/shops/hours';
import fc from 'fast-check';
import { openStateOf, weekOf } from '../src/shops/openingHours.js';
import { BERLIN } from './support/shops.js';

const HANOI = { lat: 21.03, lng: 105.85 };
const BANGKOK = { lat: 13.75, lng: 100.5 };
const NEW_YORK = { lat: 40.73, lng: -73.99 };
// A Wednesday. Friday 3 October is a public holiday in Germany.
const WEDNESDAY = '2025-10-01T10:00:00Z';

const stateAt = (hours, instant, place = BERLIN) =>
  Object.values(openStateOf({ hours, ...place }, Date.parse(instant)));
const weekAt = (hours, instant = WEDNESDAY, place = BERLIN) =>
  weekOf({ hours, ...place }, Date.parse(instant))?.map(dayText);

test('Fr 18:00-02:00 is open on Saturday at 01:00 shop time, whatever zone the server is in', () => {
  const script = `
    import { openStateOf } from '${new URL('../src/shops/openingHours.js', import.meta.url)}';
    const zone = () => new Date(0).getTimezoneOffset();
    const before = zone();
    const shop = { hours: 'Fr 18:00-02:00', ...${JSON.stringify(HANOI)} };
    const state = openStateOf(shop, Date.parse('2025-07-05T01:00:00+07:00'));
    console.log(JSON.stringify({ ...state, zoneKept: zone() === before }));`;
  for (const TZ of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { TZ },
    });
    assert.deepEqual(JSON.parse(output), {
      openNow: true,
      nextChange: '2025-07-05T02:00:00+07:00',
      zoneKept: true,
    });
  }
});

test('the same hours give each shop its own time', () => {
  assert.deepEqual(stateAt('09:00-18:00', WEDNESDAY), [true, '2025-10-01T18:00:00+02:00']);
  assert.deepEqual(stateAt('09:00-18:00', WEDNESDAY, NEW_YORK), [
    false,
    '2025-10-01T09:00:00-04:00',
  ]);
});

test('the next change allows for the clocks going forward', () => {
  assert.deepEqual(stateAt('08:00-18:00', '2025-03-29T20:00:00Z'), [
    false,
    '2025-03-30T08:00:00+02:00',
  ]);
});

test('missing, unreadable and vague hours are unknown, not closed', () => {
  for (const hours of [null, 'ask Anna!!', '"by appointment"']) {
    assert.deepEqual(stateAt(hours, WEDNESDAY), [null, null]);
    assert.equal(weekAt(hours), undefined);
  }
  assert.equal(stateAt('10:00+', WEDNESDAY)[0], null);
});

test('a change months away is found', () => {
  assert.deepEqual(stateAt('24/7', WEDNESDAY), [true, null]);
  assert.deepEqual(stateAt('Apr-Sep 10:00-18:00', WEDNESDAY), [false, '2026-04-01T10:00:00+02:00']);
});

test('national holidays count, and holidays without known dates are left out', () => {
  const [open, closed] = ['08:00–18:00', 'Closed'];
  assert.deepEqual(weekAt('Mo-Fr 08:00-18:00; PH off'), [
    open,
    open,
    closed,
    closed,
    closed,
    open,
    open,
  ]);
  const plainWeek = [open, open, open, closed, closed, open, open];
  assert.deepEqual(weekAt('Mo-Fr 08:00-18:00, PH off', WEDNESDAY, BANGKOK), plainWeek);
  assert.deepEqual(weekAt('Mo-Fr,PH 08:00-18:00; PH,Sa off', WEDNESDAY, BANGKOK), plainWeek);
  assert.deepEqual(weekAt('SH off; Mo-Fr 08:00-18:00'), plainWeek);
});

test('the week starts on the shop’s today, and a night stays with its evening', () => {
  assert.deepEqual(weekAt('We 08:00-12:00,14:00-24:00; Fr 18:00-02:00').slice(0, 4), [
    '08:00–12:00, 14:00–24:00',
    'Closed',
    '18:00–02:00',
    'Closed',
  ]);
  assert.deepEqual(weekAt('Mo-Th 00:00-24:00; Fr 00:00-14:00').slice(1, 4), [
    'Open 24 hours',
    '00:00–14:00',
    'Closed',
  ]);
  assert.deepEqual(weekAt('We 16:00-24:00+, Fr 10:00+').slice(0, 3), [
    '16:00–24:00, maybe later',
    'Closed',
    'from 10:00',
  ]);
  assert.equal(
    weekOf({ hours: '24/7', ...HANOI }, Date.parse('2025-10-01T18:00:00Z'))[0].date,
    '2025-10-02',
  );
});

test('daily hours agree with the clock on the shop’s wall at any moment', () => {
  const wallHour = new Intl.DateTimeFormat('en', {
    timeZone: 'America/New_York',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const moment = fc.integer({ min: Date.parse('2025-01-01'), max: Date.parse('2025-12-31') });
  fc.assert(
    fc.property(moment, fc.integer({ min: 4, max: 9 }), (now, opens) => {
      const { openNow, nextChange } = openStateOf(
        { hours: `0${opens}:00-17:00`, ...NEW_YORK },
        now,
      );
      const hour = Number(wallHour.format(now));
      assert.equal(openNow, hour >= opens && hour < 17);
      assert.equal(Number(wallHour.format(Date.parse(nextChange))), openNow ? 17 : opens);
      assert.ok(Date.parse(nextChange) > now);
    }),
    { seed: 7 },
  );
});
