export const confidentialRecords = `
alter table submissions add column confidential boolean not null default false;
alter table refused_reports add column confidential boolean not null default false;

-- How many units an escalation went past, on its way to a higher one than the parent.
alter table status_events add column levels_skipped smallint not null default 0;

create index alerts_unread_news on alerts (member_id, at, id)
  where not read and kind in ('comment', 'closed', 'reply');
`;
