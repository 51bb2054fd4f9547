import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type break_kind as enum ('manual', 'auto');

    -- The location columns are null for a shift that a manager opened without a fix.
    create table shifts (
      id uuid primary key default gen_random_uuid(),
      shop_id uuid not null references shops on delete cascade,
      membership_id uuid not null references memberships,
      opened_by uuid not null references memberships,
      clock_in_at timestamptz not null,
      clock_out_at timestamptz check (clock_out_at >= clock_in_at),
      clock_in_lat double precision,
      clock_in_lng double precision,
      clock_in_accuracy_m double precision,
      distance_m double precision,
      -- The time of the last rotation.next push in this shift.
      next_push_sent_at timestamptz
    );
    create index on shifts (shop_id, clock_in_at);
    create index on shifts (membership_id, clock_in_at);
    create index on shifts (membership_id, clock_out_at);
    create index on shifts (shop_id) where clock_out_at is null;
    create unique index shifts_one_open_per_membership
      on shifts (membership_id) where clock_out_at is null;

    create table breaks (
      id uuid primary key default gen_random_uuid(),
      shift_id uuid not null references shifts on delete cascade,
      kind break_kind not null,
      start_at timestamptz not null,
      scheduled_end_at timestamptz not null,
      end_at timestamptz check (end_at >= start_at)
    );
    create index on breaks (shift_id, start_at);
    create unique index breaks_one_open_per_shift
      on breaks (shift_id) where end_at is null;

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
