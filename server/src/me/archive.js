import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { readPhoto } from '../media/files.js';
import { exportAccount } from './accountData.js';

/** A stream of a ZIP with the export and the photos. It holds one photo in memory at a time. */
export async function archiveOf(app, user) {
  const data = await exportAccount(app, user);
  const zip = new ZipFile();
  zip.on('error', (error) => zip.outputStream.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'coffee-guide.json');
  for (const { key, createdAt } of data.photos) {
    const entry = { compress: false, mtime: new Date(createdAt) };
    zip.addReadStreamLazy(`photos/${key}.jpg`, entry, (done) =>
      // A file that is gone becomes an empty one, so that it does not cost the user all the rest.
      readPhoto(app.config.dataDir, { userId: user.id, key }, 'full').then(
        (bytes) => done(null, Readable.from(bytes ?? [])),
        done,
      ),
    );
  }
  zip.end();
  return zip.outputStream;
}
