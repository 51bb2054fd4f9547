import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type turn_status as enum ('assigned', 'in_progress', 'done', 'cancelled');
    create type turn_source as enum ('walk_in', 'customer_request', 'appointment');
    create type adjustment_kind as enum ('manual', 'late_arrival');

    create table turns (
      id uuid primary key default gen_random_uuid(),
      shop_id uuid not null references shops on delete cascade,
      service_id uuid not null references services,
      membership_id uuid not null references memberships,
      shift_id uuid not null references shifts,
      customer_label text not null,
      note text not null,
      status turn_status not null,
      source turn_source not null,
      turn_weight double precision not null,
      counts_as_turn boolean not null,
      credit double precision not null
        generated always as (case when counts_as_turn then turn_weight else 0 end) stored,
      assigned_at timestamptz not null,
      assigned_by uuid not null references memberships,
      started_at timestamptz,
      ended_at timestamptz,
      -- The shop's manual_order before the finish; undoing the finish restores it.
      cleared_manual_order uuid[] not null default '{}',
      idempotency_key text
    );
    -- An active turn has no ended_at; a done or cancelled turn has one.
    alter table turns add check ((ended_at is null) = (status in ('assigned', 'in_progress')));
    create index on turns (shop_id, ended_at);
    create index on turns (shift_id);
    create unique index turns_one_per_idempotency_key on turns (shop_id, idempotency_key);
    create unique index turns_one_active_per_membership
      on turns (membership_id) where ended_at is null;

    create table credit_adjustments (
      id uuid primary key default gen_random_uuid(),
      shop_id uuid not null references shops on delete cascade,
      membership_id uuid not null references memberships,
      kind adjustment_kind not null,
      amount double precision not null,
      reason text not null,
      created_at timestamptz not null,
      idempotency_key text,
      unique (shop_id, idempotency_key)
    );
    create index on credit_adjustments (shop_id, created_at);

    -- An entry is closed when it is removed or assigned; turn_id is set when it is assigned.
    create table waitlist_entries (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      shop_id uuid not null references shops on delete cascade,
      service_id uuid not null references services,
      requested_membership_id uuid references memberships,
      customer_label text not null,
      note text not null,
      source turn_source not null,
      created_at timestamptz not null,
      closed_at timestamptz,
      turn_id uuid references turns,
      idempotency_key text,
      unique (shop_id, idempotency_key)
    );
    create index on waitlist_entries (shop_id, created_at);
  `.execute(db);
}
