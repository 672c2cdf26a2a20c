export const refusedReports = `
-- That a deactivated member tried to send a report. It holds no answers.
create table refused_reports (
  org_id uuid not null references organisations,
  member_id uuid not null references members,
  id uuid not null,
  unit_id uuid references units,
  template_name text,
  refused_at timestamptz not null,
  dismissed boolean not null default false,
  primary key (org_id, member_id, id)
);
`;
