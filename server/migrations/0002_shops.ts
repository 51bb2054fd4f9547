import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type late_arrival_policy as enum ('start_at_zero', 'start_at_minimum');
    create type membership_role as enum ('technician', 'manager');
    create type membership_status as enum ('invited', 'active', 'inactive');
    create type service_color as enum (
      '#EC4899', '#DC2626', '#F97316', '#EAB308', '#84CC16', '#15803D',
      '#14B8A6', '#38BDF8', '#1D4ED8', '#A970F7', '#8B5E3C', '#64748B'
    );

    create table shops (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      address_text text not null,
      lat double precision not null,
      lng double precision not null,
      radius_m integer not null,
      time_zone text not null,
      break_after_min integer not null default 300,
      break_length_min integer not null default 30,
      request_counts_as_turn boolean not null default true,
      appointment_counts_as_turn boolean not null default true,
      late_arrival_policy late_arrival_policy not null default 'start_at_zero',
      max_concurrent_auto_breaks integer,
      active boolean not null default true,
      created_at timestamptz not null,
      board_version integer not null default 0,
      next_deadline_at timestamptz not null,
      manual_order uuid[] not null default '{}',
      manual_order_set_at timestamptz
    );
    create index on shops (next_deadline_at);

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      shop_id uuid not null references shops on delete cascade,
      user_id uuid unique references users on delete set null,
      email text,
      display_name text not null,
      role membership_role not null,
      status membership_status not null,
      invite_code text,
      invite_expires_at timestamptz,
      excluded_service_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      removed_at timestamptz,
      idempotency_key text,
      unique (shop_id, email),
      unique (shop_id, idempotency_key)
    );
    create index on memberships (email);

    create table services (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      shop_id uuid not null references shops on delete cascade,
      name text not null,
      color_hex service_color not null,
      duration_min integer not null,
      turn_weight double precision not null default 1,
      archived boolean not null default false
    );
    create index on services (shop_id);

    create table device_tokens (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      platform text not null,
      updated_at timestamptz not null
    );
    create index on device_tokens (membership_id);

    create table audit_events (
      id bigint generated always as identity primary key,
      shop_id uuid not null references shops on delete cascade,
      at timestamptz not null,
      actor_id uuid references memberships,
      membership_id uuid references memberships,
      action text not null,
      details jsonb not null
    );
    create index on audit_events (shop_id, at);
  `.execute(db);
}
