export const organisations = `
create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  country text not null,
  chase_high_seconds integer default 1800,
  chase_critical_seconds integer default 300,
  chain_channels text[] not null default '{email,sms,push}',
  -- Rises with every change to the directory, so a process can tell that its copy is stale.
  revision integer not null default 1,
  created_at timestamptz not null
);

create table units (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  parent_id uuid references units,
  name text not null,
  archived boolean not null default false
);
create index on units (org_id);

create table members (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  user_id uuid not null references users,
  name text not null,
  phone text,
  active boolean not null default true,
  language text not null default 'en',
  opt_in jsonb not null default '{"email": true, "sms": true, "push": true}',
  primary_unit_id uuid references units,
  written_in integer not null,
  unique (org_id, user_id)
);
create index on members (user_id);

-- A role that ends keeps its row.
create table role_assignments (
  id bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  member_id uuid not null references members,
  unit_id uuid references units,
  role text not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  written_in integer not null,
  check (unit_id is not null or role = 'admin')
);
create unique index on role_assignments (member_id, unit_id) nulls not distinct where ended_at is null;
create index on role_assignments (org_id, member_id);

-- Each write carries the organisation's revision, so a stale directory reloads only the members who changed.
create function stamp_revision() returns trigger language plpgsql as $$
begin
  select revision into new.written_in from organisations where id = new.org_id;
  return new;
end $$;
create trigger stamp_revision before insert or update on members
  for each row execute function stamp_revision();
create trigger stamp_revision before insert or update on role_assignments
  for each row execute function stamp_revision();

create table invites (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  email text not null,
  role text not null,
  unit_id uuid references units,
  code_hash bytea not null unique,
  emailed boolean not null,
  expires_at timestamptz not null,
  used_at timestamptz,
  check (unit_id is not null or role = 'admin')
);
create unique index on invites (org_id, email, unit_id) nulls not distinct where used_at is null;
`;
