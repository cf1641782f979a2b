import { sql } from 'kysely';
import * as z from 'zod';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    { config: { public: true }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => {
      await sql`select 1`.execute(app.db);
      return { ok: true };
    },
  );
}
