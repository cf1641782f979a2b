import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '@coffee-guide/domain/limits';
import { startServer } from './support/index.js';

const server = await startServer();
after(server.close);
const ann = await server.signIn('ann@example.com');
const bob = await server.signIn('bob@example.com');

const picture = (width, height, background = 'brown') =>
  sharp({ create: { width, height, channels: 4, background } });
const small = await picture(40, 30).png().toBuffer();
const upload = (client, photo, fields) => client.upload('/media', { ...fields, photo });

async function servedAs(key, query) {
  const { body, headers } = await ann.get(`/media/${key}`, query);
  assert.equal(headers['content-type'], 'image/jpeg');
  return sharp(body).metadata();
}

test('a photo is turned upright, shrunk and stripped of its location', async () => {
  const photo = await picture(2560, 1280)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);
  const { key } = (await upload(ann, photo)).body;

  const full = await servedAs(key);
  assert.deepEqual(
    [full.width, full.height, full.exif, full.xmp],
    [640, 1280, undefined, undefined],
  );
  const thumb = await servedAs(key, { size: 'thumb' });
  assert.deepEqual([thumb.width, thumb.height], [160, 320]);
});

test('photos in the usual formats and colour spaces are taken', async () => {
  const forms = [
    picture(40, 30).webp(),
    picture(40, 30).gif(),
    picture(40, 30).toColourspace('b-w').jpeg(),
    picture(40, 30).toColourspace('cmyk').jpeg(),
    picture(40, 30).toColourspace('rgb16').png(),
  ];
  for (const form of forms) {
    const { key } = (await upload(ann, await form.toBuffer())).body;
    assert.equal((await servedAs(key)).width, 40);
  }
});

test('what is not a photo is refused', async () => {
  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'plain text', svg, jpeg.subarray(0, jpeg.length / 2)]) {
    const { status, body } = await upload(ann, Buffer.from(bytes));
    assert.deepEqual([status, Object.keys(body.fields)], [415, ['photo']]);
  }
  assert.equal((await ann.upload('/media', { photo: 'not a file' })).status, 400);
  assert.equal((await ann.post('/media', {})).status, 400);
  assert.equal((await upload(ann, small, { key: '../../etc' })).status, 400);
});

test('too many bytes or pixels are refused', async () => {
  assert.equal((await upload(ann, Buffer.alloc(MAX_PHOTO_BYTES + 1))).status, 413);
  const vast = await picture(8000, 7000).png({ compressionLevel: 1 }).toBuffer();
  const { status, body } = await upload(ann, vast);
  assert.deepEqual([status, body.message], [413, 'A photo can have up to 52 megapixels']);
});

test('a key keeps its first photo and its owner', async () => {
  const key = randomUUID();
  const other = await picture(10, 10).png().toBuffer();
  assert.deepEqual((await upload(ann, small, { key })).body, { key });
  assert.deepEqual((await upload(ann, other, { key })).body, { key });
  assert.equal((await upload(bob, other, { key })).status, 409);
  assert.equal((await servedAs(key)).width, 40);
  assert.equal((await bob.get(`/media/${key}`)).status, 404);
});
