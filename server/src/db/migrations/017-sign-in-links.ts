export const signInLinks = `
-- The long code of each code email. Like the short one, it is keyed by address.
create table sign_in_links (
  email text not null,
  hash bytea not null,
  -- The short code of the same email. Using either ends both.
  short_hash bytea not null,
  expires_at timestamptz not null,
  primary key (email, hash)
);
create index on sign_in_links (short_hash);

-- The position of the token that this one was exchanged for.
alter table refresh_tokens add parent bigint not null default 0;

-- The device that refreshed last, if it named itself.
alter table sessions add device_hash bytea;

-- From now on a token names its sign-in. Those that do not are known by this list once they are superseded.
create table unsigned_refresh_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade
);
create index on unsigned_refresh_tokens (session_id);
insert into unsigned_refresh_tokens select hash, session_id from refresh_tokens;
`;
