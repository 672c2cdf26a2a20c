export const alerts = `
create table alert_rules (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  org_id uuid not null references organisations,
  template_id uuid references templates,
  condition jsonb not null,
  priority priority not null,
  channels text[] not null,
  recipient_member_ids uuid[] not null,
  recipient_roles text[] not null,
  active boolean not null
);
create index on alert_rules (org_id);

-- Both the record of who was told and the queue of what is still to send.
create table deliveries (
  id uuid primary key,
  org_id uuid not null,
  submission_id uuid not null references submissions,
  member_id uuid not null,
  rule_id uuid,
  -- Where the record was: for a hop, the unit that it came from.
  unit_id uuid not null,
  occasion integer not null,
  kind text not null,
  channel text not null,
  priority priority not null,
  state text not null default 'pending',
  attempts integer not null default 0,
  cause text,
  last_error text,
  at timestamptz(3) not null,
  -- The next try, or the end of a sender's lease. Once failed or offered, the next follow-up.
  due_at timestamptz,
  -- When a push was first offered to the member's devices.
  offered_at timestamptz,
  sent_at timestamptz,
  -- An admin has taken this failure off their list.
  dismissed boolean not null default false,
  unique (submission_id, occasion, member_id, channel)
);
create index deliveries_to_send on deliveries (channel, priority desc, due_at)
  where state = 'pending' and offered_at is null;
create index deliveries_to_follow_up on deliveries (due_at)
  where due_at is not null and (state = 'failed' or offered_at is not null);
create index deliveries_unconfirmed_pushes on deliveries (member_id, priority, at)
  where state = 'pending' and channel = 'push' and attempts > 0;
create index deliveries_failures on deliveries (org_id, member_id, channel, cause, at)
  where state = 'failed' and not dismissed;
create index deliveries_by_state on deliveries (org_id, state, at, id);

-- What a member sees under Alerts: one row an occasion, whatever its channels.
create table alerts (
  id uuid not null default gen_random_uuid(),
  submission_id uuid not null references submissions,
  member_id uuid not null,
  unit_id uuid not null,
  at timestamptz(3) not null,
  occasion integer not null,
  priority priority not null,
  read boolean not null default false,
  -- The member's newest alert on a record that still waits.
  unacknowledged boolean not null default true,
  kind text not null,
  primary key (submission_id, member_id, occasion)
);
create index alerts_by_member on alerts (member_id, at, id);
create index alerts_unacknowledged on alerts (member_id, at, id) where unacknowledged;

-- The serious records that wait. A step is due by the organisation's present times, counted from "since".
create table chases (
  submission_id uuid primary key references submissions,
  org_id uuid not null,
  since timestamptz(3) not null,
  priority priority not null,
  -- The arrival or the latest hop. Only deliveries from then on count as having told someone.
  first_occasion integer not null,
  -- The organisation's revision in which nobody was left to tell. A later one may bring someone.
  stalled_in integer
);
create index on chases (org_id, priority, since) where stalled_in is null;
create index on chases (org_id, priority, stalled_in, since) where stalled_in is not null;
`;
