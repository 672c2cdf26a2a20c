export const templates = `
create table templates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  status text not null default 'draft',
  -- The live version, or 0 before the first Publish.
  version integer not null default 0,
  -- Edits that are not published yet.
  draft jsonb,
  updated_at timestamptz not null
);
create index on templates (org_id);

-- Never changed once written.
create table template_versions (
  template_id uuid not null references templates,
  version integer not null,
  content jsonb not null,
  published_at timestamptz not null,
  primary key (template_id, version)
);
`;
