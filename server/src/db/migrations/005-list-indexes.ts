export const listIndexes = `
-- Each index ends in the lists' order. Included columns let further filters run without reading the wide rows.
create index submissions_by_org on submissions (org_id, submitted_at, id);
create index submissions_by_org_status on submissions (org_id, status, submitted_at, id) include (priority, template_id);
create index submissions_by_org_template on submissions (org_id, template_id, submitted_at, id) include (status, priority);
create index submissions_by_org_priority on submissions (org_id, priority, submitted_at, id) include (status, template_id);

create index submissions_by_origin on submissions (origin_unit_id, submitted_at, id);
create index submissions_by_origin_status on submissions (origin_unit_id, status, submitted_at, id) include (priority, template_id);
create index submissions_by_origin_template on submissions (origin_unit_id, template_id, submitted_at, id) include (status, priority);
create index submissions_by_origin_priority on submissions (origin_unit_id, priority, submitted_at, id) include (status, template_id);

create index submissions_by_author on submissions (author_id, submitted_at, id) include (status, priority, template_id);

create index submissions_moved_by_unit on submissions (unit_id, submitted_at, id)
  include (status, priority, template_id, origin_unit_id) where unit_id <> origin_unit_id;
create index submissions_moved_by_origin on submissions (origin_unit_id, submitted_at, id)
  include (status, priority, template_id, unit_id) where unit_id <> origin_unit_id;

create index submissions_waiting_by_org on submissions (org_id, priority, submitted_at, id) where waiting_since is not null;
create index submissions_waiting_by_unit on submissions (unit_id, priority, submitted_at, id) where waiting_since is not null;
`;
