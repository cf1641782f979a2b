import { randomUUID } from 'node:crypto';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

async function administer(statement) {
  const { postgresClient } = await import('../../src/db/postgres.js');
  const client = postgresClient(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty schema in TEST_DATABASE_URL: `{url, drop}`. */
export async function freshPostgres() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => administer(`drop schema ${schema} cascade`) };
}
