export const tasks = `
create table tasks (
  id uuid primary key,
  org_id uuid not null,
  submission_id uuid not null references submissions,
  -- Its record's two units, so that a list of open tasks takes the record's scope without a join.
  origin_unit_id uuid not null,
  unit_id uuid not null,
  owner_id uuid not null,
  given_by_id uuid not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  -- The latest reminder, or else when its day was set.
  reminded_at timestamptz(3) not null,
  overdue_steps integer not null,
  due_on date not null,
  state text not null,
  text text not null
);
create index tasks_by_record on tasks (submission_id);
create index tasks_open_by_owner on tasks (owner_id, due_on, id) where state = 'open';
create index tasks_open_by_org on tasks (org_id, due_on, id) include (origin_unit_id) where state = 'open';
create index tasks_open_by_origin on tasks (origin_unit_id, due_on, id) include (org_id) where state = 'open';
create index tasks_open_moved on tasks (org_id, due_on, id) include (origin_unit_id, unit_id)
  where state = 'open' and unit_id <> origin_unit_id;

create table task_events (
  id uuid not null,
  task_id uuid not null references tasks,
  position bigint generated always as identity,
  by_member_id uuid,
  at timestamptz(3) not null,
  -- The task's, after the event.
  owner_id uuid not null,
  due_on date not null,
  late boolean not null,
  action text not null,
  note text,
  -- The record holds these images too.
  photo_keys uuid[] not null,
  primary key (id, task_id)
);
create index task_events_by_task on task_events (task_id, position);

alter table submissions add open_tasks integer not null default 0;

-- What a member's morning message is about. With no task, the record is quiet or dormant.
create table reminders (
  org_id uuid not null,
  member_id uuid not null,
  submission_id uuid not null,
  task_id uuid,
  at timestamptz(3) not null,
  day date not null,
  -- Its message has been queued.
  gathered boolean not null default false
);
create unique index reminders_by_member on reminders (member_id, day, coalesce(task_id, submission_id));
create index reminders_to_gather on reminders (org_id, at) where not gathered;

-- Two more subjects: a task, or the member's reminders of one day.
alter table deliveries add task_id uuid, add day date;
create index deliveries_by_task on deliveries (task_id, member_id) where task_id is not null;
create unique index deliveries_once_a_day on deliveries (member_id, day, channel) where day is not null;

-- For a serious record that is not chased: its latest change or reminder, and how many reminders it has had since.
alter table alert_timers add quiet_since timestamptz(3), add quiet_steps integer not null default 0;

-- A database from between 1.0.0 and 1.1.0 has these tables without dormant records.
alter table alert_timers add if not exists dormancy text;
alter table alert_sweeps alter revision drop not null;
alter table reassignments add if not exists inherited boolean not null default false;
`;
