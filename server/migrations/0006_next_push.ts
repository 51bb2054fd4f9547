import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The time of the last "You're next" push in this shift.
    alter table shifts add column next_push_sent_at timestamptz;
  `.execute(db);
}
