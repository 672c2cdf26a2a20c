export const filedChecks = `
-- It arrived clean and asked nothing of anyone, so it stays out of response times whatever happens next.
alter table submissions add column filed_itself boolean not null default false;

create index submissions_filed_by_org on submissions (org_id, submitted_at, id)
  where status = 'submitted' and waiting_since is null;
create index submissions_filed_by_origin on submissions (origin_unit_id, submitted_at, id)
  where status = 'submitted' and waiting_since is null;
create index submissions_unfiled_by_origin on submissions (origin_unit_id, submitted_at, id)
  where not (status = 'submitted' and waiting_since is null);
`;
