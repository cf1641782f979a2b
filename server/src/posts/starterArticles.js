import { readFile } from 'node:fs/promises';
import { readingMinutes } from '@coffee-guide/domain/hub/rules';

// In the order that the hub lists them. Each text is in starter/<file>.md.
const ARTICLES = [
  ['extraction', 'sour-or-bitter', 'Sour or bitter? What to change next'],
  ['technique', 'a-steadier-pour-over', 'A steadier pour-over'],
  ['origins', 'washed-natural-honey', 'Washed, natural or honey'],
  ['extraction', 'strength-and-extraction', 'Strength and extraction are different things'],
  ['technique', 'dialing-in-espresso', 'Dialing in espresso'],
  ['origins', 'a-short-tour-of-origins', 'A short tour of origins'],
];

/** Adds the starter articles or brings their text up to date. One that was hidden stays hidden. */
export async function installStarterArticles(db, now) {
  const rows = await Promise.all(
    ARTICLES.map(async ([topic, file, title], index) => {
      const bodyMarkdown = await readFile(new URL(`starter/${file}.md`, import.meta.url), 'utf8');
      const publishedAt = new Date(now.getTime() - (index + 1) * 1000).toISOString();
      return {
        id: `c0ffee00-0000-4000-8000-00000000a00${index + 1}`,
        kind: 'article',
        topic,
        title,
        bodyMarkdown,
        readingMinutes: readingMinutes(bodyMarkdown),
        status: 'published',
        publishedAt,
        updatedAt: publishedAt,
      };
    }),
  );
  const refreshed = ['topic', 'title', 'bodyMarkdown', 'readingMinutes'];
  await db
    .insertInto('posts')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(refreshed.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();
}
