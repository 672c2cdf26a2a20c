export const submissions = `
create type priority as enum ('low', 'medium', 'high', 'critical');
create type status as enum ('submitted', 'acknowledged', 'escalated', 'closed', 'withdrawn');

-- Units, members and form versions are never deleted, and are checked before each insert.
-- Foreign keys to them would make every arrival lock the same few rows.
create table submissions (
  id uuid primary key,
  org_id uuid not null,
  template_id uuid not null,
  unit_id uuid not null,
  origin_unit_id uuid not null,
  author_id uuid not null,
  handler_id uuid,
  created_at timestamptz not null,
  filled_at timestamptz not null,
  -- Page cursors carry it to the millisecond.
  submitted_at timestamptz(3) not null,
  updated_at timestamptz not null,
  -- Null once someone has it.
  waiting_since timestamptz,
  -- The first action of a leader, of any kind.
  responded_at timestamptz,
  closed_at timestamptz,
  template_version integer not null,
  priority priority not null,
  status status not null,
  overdue boolean not null default false,
  clock_suspect boolean not null default false,
  -- The mean of the scale answers, so that trends need not open the answers.
  wellbeing real,
  -- Tells a resend from other content under the same id.
  content_hash bytea not null,
  answers jsonb not null
);

create table status_events (
  id uuid not null,
  submission_id uuid not null references submissions,
  position bigint generated always as identity,
  action text not null,
  from_status text not null,
  to_status status not null,
  priority priority not null,
  by_member_id uuid not null,
  at timestamptz not null,
  note text,
  from_unit_id uuid,
  to_unit_id uuid,
  primary key (submission_id, id)
);

create table comments (
  id uuid not null,
  submission_id uuid not null references submissions,
  position bigint generated always as identity,
  author_id uuid not null,
  text text not null,
  at timestamptz not null,
  primary key (submission_id, id)
);

-- A report that was queued before its unit moved is still accepted from roles above the old place.
create table unit_moves (
  unit_id uuid not null references units,
  from_parent_id uuid not null references units,
  -- Roles given after this one never covered the unit from there.
  last_role_id bigint not null,
  primary key (unit_id, from_parent_id, last_role_id)
);

create function remember_unit_move() returns trigger language plpgsql as $$
begin
  insert into unit_moves
  select old.id, old.parent_id, coalesce(max(id), 0) from role_assignments
  on conflict do nothing;
  return null;
end $$;

create trigger remember_move after update of parent_id on units for each row
when (old.parent_id is not null and old.parent_id is distinct from new.parent_id)
execute function remember_unit_move();
`;
