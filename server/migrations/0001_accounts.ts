import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz not null,
      revoked_at timestamptz
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);

    create table sign_in_codes (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null,
      expires_at timestamptz not null,
      attempt_count integer not null default 0
    );

    -- rate-limiter-flexible defines these columns.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
