import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table turns add column cleared_manual_order uuid[] not null default '{}';
  `.execute(db);
}
