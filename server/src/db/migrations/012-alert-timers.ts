export const alertTimers = `
-- When to look at a record's alerts again. Every serious record that waits has a row.
create table alert_timers (
  submission_id uuid primary key references submissions,
  org_id uuid not null,
  -- Null while the chase is switched off.
  due_at timestamptz(3),
  -- The start of the wait, or its latest timed step.
  since timestamptz(3) not null,
  priority priority not null,
  -- The occasion that began the wait. Only deliveries from then on count.
  first_occasion integer not null default 0,
  has_stepped boolean not null default false,
  reached_nobody boolean not null default false,
  -- A digest of the chain of responsibility that due_at was worked out from.
  chain text not null default '',
  -- Set for a record from before this table that was not being chased.
  dormancy text
);
create index on alert_timers (due_at);
create index on alert_timers (org_id);

-- A chase goes on if it had a step left, or with its steps switched off, a message still to send.
insert into alert_timers (submission_id, org_id, due_at, since, priority, first_occasion, has_stepped)
select submission_id, chases.org_id, since, since, chases.priority, first_occasion, overdue
from chases
  join submissions on submissions.id = submission_id
  join organisations on organisations.id = chases.org_id
where stalled_in is null and (
  case chases.priority when 'high' then chase_high_seconds else chase_critical_seconds end is not null
  or submission_id in (select submission_id from deliveries where state = 'pending' and offered_at is null)
);
drop table chases;

insert into alert_timers (submission_id, org_id, due_at, since, priority, dormancy)
select id, org_id, updated_at, updated_at, 'low', 'inherited' from submissions
where status in ('submitted', 'acknowledged', 'escalated') and priority >= 'high'
on conflict do nothing;

-- The revision that each organisation's open records were last checked against.
create table alert_sweeps (
  org_id uuid primary key,
  -- Null while its records from before this table have yet to be checked.
  revision uuid
);
insert into alert_sweeps select id from organisations;

create table reassignments (
  submission_id uuid not null references submissions,
  position bigint generated always as identity,
  kind text not null,
  -- Who had it.
  member_id uuid,
  from_unit_id uuid not null,
  to_unit_id uuid not null,
  -- Its cause was older than this table, so nobody was alerted.
  inherited boolean not null,
  at timestamptz not null,
  primary key (submission_id, position)
);

create index submissions_in_hand on submissions (org_id, handler_id, unit_id, origin_unit_id, status)
  where status in ('acknowledged', 'escalated') or (status = 'submitted' and unit_id <> origin_unit_id);

alter table deliveries
  -- The subject is a record, or else the invite or one-time code with this hash.
  alter org_id drop not null,
  alter submission_id drop not null,
  alter member_id drop not null,
  alter unit_id drop not null,
  alter occasion drop not null,
  add secret_hash bytea,
  add sealed_mail bytea,
  add may_pass boolean not null default false,
  add tried_at timestamptz(3),
  add delivered_at timestamptz,
  -- A text that waits for the member's next summary.
  add held boolean not null default false,
  -- The text that carried it, which a delivery report names. A summary carries several.
  add text_id uuid,
  -- On one delivery of each text: the part of the member's allowance that it used.
  add allowance text,
  add reply_code text;
create index deliveries_by_secret on deliveries (secret_hash) where secret_hash is not null;
create index deliveries_by_text on deliveries (text_id) where text_id is not null;
create index deliveries_allowance on deliveries (member_id, tried_at) where allowance is not null;
create unique index deliveries_by_reply_code on deliveries (member_id, reply_code) where reply_code is not null;

update deliveries set due_at = null, dismissed = dismissed or cause = 'no_device'
where state = 'failed' and (due_at is not null or cause = 'no_device');
drop index deliveries_to_follow_up, deliveries_to_send;
create index deliveries_to_send on deliveries (channel, priority desc, due_at)
  where state = 'pending' and offered_at is null and not held;
create index deliveries_held on deliveries (due_at) where state = 'pending' and held;
create index deliveries_unconfirmed on deliveries (due_at) where state = 'pending' and offered_at is not null;

-- A channel has a row while its latest message has failed.
create table channel_faults (
  channel text primary key,
  since timestamptz not null,
  cause text not null,
  last_error text not null
);
`;
