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

create table push_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade
);
create index on push_tokens (user_id);
create index on push_tokens (session_id);
`;
