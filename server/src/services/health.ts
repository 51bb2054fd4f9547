import {sql} from 'kysely';
import type {Context} from '../context.js';

export async function checkHealth({db}: Context): Promise<{status: 'ok'}> {
  await sql`select 1`.execute(db);
  return {status: 'ok'};
}
