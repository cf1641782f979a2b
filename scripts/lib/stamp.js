import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { filesAt, inProject } from './project.js';

/** Does `work` unless `stampFile` shows that it was already done for these sources. */
export async function whenChanged({ sources, stampFile, salt = '' }, work) {
  const hash = createHash('sha256').update(salt);
  for (const file of sources.flatMap((source) => filesAt(inProject(source)))) {
    hash.update(relative(inProject(), file)).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const path = inProject(stampFile);
  if (existsSync(path) && readFileSync(path, 'utf8') === stamp) return;
  await work();
  writeFileSync(path, stamp);
}
