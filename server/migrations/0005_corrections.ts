import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Append-only. times_before is null for a shift that a manager added.
    create table shift_corrections (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      shop_id uuid not null references shops on delete cascade,
      shift_id uuid not null references shifts on delete cascade,
      corrected_by uuid not null references memberships,
      created_at timestamptz not null,
      reason text not null,
      times_before jsonb,
      times_after jsonb not null
    );
    create index on shift_corrections (shift_id);
  `.execute(db);
}
