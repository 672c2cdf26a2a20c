export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text,
  created_at timestamptz not null
);

-- One for each sign-in on a device. Its access tokens name it.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  -- Using a token ends those of its session that were issued before it.
  position bigint generated always as identity,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id);

-- This table and the next are keyed by address, so one without an account is treated like any other.
create table one_time_codes (
  email text primary key,
  hash bytea not null,
  tries_left integer not null,
  expires_at timestamptz not null
);

-- Each row counts against a limit until it expires.
create table attempts (
  id bigint generated always as identity primary key,
  email text not null,
  kind text not null,
  expires_at timestamptz not null
);
create index on attempts (email, kind, expires_at);

create table push_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade
);
create index on push_tokens (user_id);
create index on push_tokens (session_id);
`;
