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
  at timestamptz not null,
  -- The next try, or the end of a sender's lease.
  due_at timestamptz,
  sent_at timestamptz,
  unique (submission_id, occasion, member_id, channel)
);
`;
