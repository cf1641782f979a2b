import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isEmbedPage, videoSource } from '../src/hub/video.js';

const ID = 'abcDEF123_-';
const EMBED = `https://www.youtube-nocookie.com/embed/${ID}?autoplay=1&playsinline=1&rel=0`;

test('every way of sharing a YouTube video gives the same embed', () => {
  for (const link of [
    `https://www.youtube.com/watch?v=${ID}`,
    `http://youtube.com/watch?feature=share&v=${ID}&list=PL1`,
    `HTTPS://M.YouTube.com/watch?v=${ID}`,
    `https://youtu.be/${ID}?si=tracking`,
    `https://www.youtube.com/shorts/${ID}/`,
    `https://www.youtube-nocookie.com/embed/${ID}`,
  ]) {
    assert.deepEqual(videoSource(link), { kind: 'embed', host: 'YouTube', embedUrl: EMBED }, link);
  }
});

test('a start time is kept', () => {
  for (const time of ['90', '90s', '1m30s']) {
    assert.equal(videoSource(`https://youtu.be/${ID}?t=${time}`).embedUrl, `${EMBED}&start=90`);
  }
});

test('an unlisted Vimeo video keeps its hash', () => {
  assert.equal(
    videoSource('https://vimeo.com/123456/0a1b2c').embedUrl,
    'https://player.vimeo.com/video/123456?autoplay=1&dnt=1&h=0a1b2c',
  );
});

test('a media file plays only over https', () => {
  assert.deepEqual(videoSource('https://cdn.example.com/pour.MP4?v=2'), {
    kind: 'file',
    host: 'cdn.example.com',
  });
  assert.equal(videoSource('http://cdn.example.com/pour.mp4'), null);
});

test('other hosts, schemes and pages are not videos', () => {
  for (const link of [
    `https://youtube.com.example.com/watch?v=${ID}`,
    `https://example.com/youtube.com/watch?v=${ID}`,
    `https://youtube.com@example.com/watch?v=${ID}`,
    'https://www.youtube.com/@channel',
    'https://www.youtube.com/embed/videoseries?list=PL1',
    'javascript:alert(1)//.mp4',
    'https://',
    '',
  ]) {
    assert.equal(videoSource(link), null, link);
  }
});

test('whatever follows a listed host, an embed stays on a listed origin', () => {
  const start = fc.constantFrom(
    `https://youtu.be/${ID}`,
    'https://vimeo.com/1',
    'https://youtu.be',
  );
  const rest = fc.tuple(fc.constantFrom('', '?t=', '?h=', '/', '@', '.'), fc.string());
  fc.assert(
    fc.property(start, rest, (host, [joint, tail]) => {
      const source = videoSource(host + joint + tail);
      return (
        source?.kind !== 'embed' || (isEmbedPage(source.embedUrl) && !/["<>]/.test(source.embedUrl))
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});
