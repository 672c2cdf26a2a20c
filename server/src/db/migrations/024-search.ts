export const search = `
alter table submissions add column number bigint;

-- Records from before this migration. The server numbers and indexes them as it runs, newest first.
create table search_backlogs (
  org_id uuid primary key references organisations,
  total bigint not null,
  remaining bigint not null,
  -- The arrival of the oldest one that is done.
  reached_at timestamptz(3) not null
);
insert into search_backlogs
select org_id, count(*), count(*), max(submitted_at) from submissions group by org_id;

-- A sequence for each organisation, since its reports would have to take turns on a counter's row.
create function record_numbers(org uuid) returns text language sql immutable
return 'record_numbers_' || replace(org::text, '-', '');

create function start_record_numbers() returns trigger language plpgsql as $$
begin
  execute format('create sequence if not exists %I', record_numbers(new.id));
  return null;
end $$;
create trigger start_record_numbers after insert on organisations
  for each row execute function start_record_numbers();

do $$
declare
  org record;
begin
  for org in select id, total from organisations left join search_backlogs on org_id = id loop
    execute format('create sequence %I start %s', record_numbers(org.id), coalesce(org.total, 0) + 1);
  end loop;
end $$;

-- An organisation's records of 30 days make a shelf, and each indexed word starts with its shelf's name.
-- So a search reads the newest shelf first, and stops when its page is full. Shelves may share a name.
create function shelf_start(at timestamptz) returns timestamptz language sql immutable
return date_bin('30 days', at, timestamptz 'epoch');

create function shelf_name(org uuid, at timestamptz) returns text language sql immutable
return left(encode(sha256(uuid_send(org) || timestamptz_send(shelf_start(at))), 'base64'), 4);

-- These two have quoted bodies, or PostgreSQL would refuse a later column with a default.
create function shelved(stored submissions, words text) returns text[] language sql immutable as $$
  select string_to_array(ltrim(replace(' ' || words, ' ', ' ' || shelf_name(stored.org_id, stored.submitted_at))), ' ')
$$;

-- Indexed beside a record's words, so that a search need not read what its filters would drop.
create function search_marks(stored submissions) returns text language sql stable as $$
  select concat_ws(' ', '@', '#' || stored.number,
    '@status:' || stored.status, '@priority:' || stored.priority,
    '@form:' || left(stored.template_id::text, 8),
    '@author:' || left(stored.author_id::text, 8), '@handler:' || left(stored.handler_id::text, 8),
    '@unit:' || left(stored.origin_unit_id::text, 8), '@unit:' || left(stored.unit_id::text, 8),
    case when stored.waiting_since is not null then '@stage:waiting'
      when stored.handler_id is not null and stored.status <> 'closed' then '@stage:held' end)
$$;

-- Apart from the records, so that lists, trends and exports read no wider rows.
create table search_entries (
  submission_id uuid primary key references submissions on delete cascade,
  origin_unit_id uuid not null,
  unit_id uuid not null,
  author_id uuid not null,
  submitted_at timestamptz(3) not null,
  words tsvector not null
);
alter table search_entries alter column words set statistics 0;
-- Each shelf's look-up reads the whole list of pending entries, so that is kept short.
create index search_entries_by_word on search_entries using gin (words) with (gin_pending_list_limit = 512);

create function renew_search_marks() returns trigger language plpgsql as $$
begin
  update search_entries
  set unit_id = new.unit_id,
    words = ts_delete(words, shelved(old, search_marks(old))) || array_to_tsvector(shelved(new, search_marks(new)))
  where submission_id = new.id;
  return null;
end $$;
create trigger renew_search_marks after update of status, priority, unit_id, handler_id, waiting_since on submissions
  for each row when (search_marks(old) <> search_marks(new) or old.unit_id <> new.unit_id)
  execute function renew_search_marks();

create index submissions_held_by_org on submissions (org_id, priority, submitted_at, id)
  where handler_id is not null and status <> 'closed';
create index submissions_held_by_unit on submissions (unit_id, priority, submitted_at, id)
  where handler_id is not null and status <> 'closed';
create index submissions_held_by_handler on submissions (handler_id, priority, submitted_at, id)
  where handler_id is not null and status <> 'closed';
create index submissions_unresolved_by_author on submissions (author_id, priority, submitted_at, id)
  where waiting_since is not null or (handler_id is not null and status <> 'closed');
create index submissions_unresolved_by_origin on submissions (origin_unit_id, priority, submitted_at, id)
  where unit_id <> origin_unit_id and (waiting_since is not null or (handler_id is not null and status <> 'closed'));
`;
