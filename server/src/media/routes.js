import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { photoKey } from '@coffee-guide/domain/common/fields';
import { findAccount } from '../auth/accounts.js';
import { notFound, Refusal } from '../http/refusals.js';
import { canSeePhoto } from './access.js';
import { PHOTO_SIZES, readPhoto, removePhotosOf, writePhoto } from './files.js';
import { decodePhoto, encodeSizes } from './images.js';
import { sweepPhotosDaily } from './sweep.js';
import { readUpload } from './upload.js';

const keyed = z.object({ key: photoKey });
const sizeQuery = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

export default async function mediaRoutes(app) {
  const { db, config } = app;
  sweepPhotosDaily(app);
  const findPhoto = (key) =>
    db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();

  async function store(photo, bytes) {
    await writePhoto(config.dataDir, photo, await encodeSizes(await decodePhoto(bytes)));
    // Decoding takes a while, and an account deleted meanwhile must leave no file behind.
    if (!(await findAccount(db, photo.userId))) await removePhotosOf(config.dataDir, photo.userId);
    await db
      .insertInto('media')
      .values({ ...photo, createdAt: app.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return findPhoto(photo.key);
  }

  app.post(
    '/media',
    {
      config: { rate: 'photos' },
      schema: {
        description: 'Multipart: `photo`, and optionally the `key` (a UUID) to store it under.',
        response: { 200: keyed },
      },
    },
    async (request) => {
      const { photo, key = randomUUID() } = await readUpload(request, keyed.partial());
      const userId = request.user.id;
      const stored = (await findPhoto(key)) ?? (await store({ key, userId }, photo));
      if (stored.userId !== userId) throw new Refusal(409, 'That photo key is taken');
      return { key };
    },
  );

  app.get(
    '/media/:key',
    { schema: { description: 'A JPEG.', params: keyed, querystring: sizeQuery } },
    async ({ user, params, query }, reply) => {
      const photo = await findPhoto(params.key);
      const allowed = photo && (await canSeePhoto(db, user, photo));
      const bytes = allowed && (await readPhoto(config.dataDir, photo, query.size));
      if (!bytes) throw notFound('The photo');
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' })
        .send(bytes);
    },
  );
}
