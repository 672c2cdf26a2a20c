export const media = `
create table media (
  key uuid primary key,
  org_id uuid not null,
  uploader_id uuid not null,
  content_type text not null,
  created_at timestamptz not null,
  -- The purge has seen that a record holds it, and never looks at it again.
  kept boolean not null default false,
  bytes bytea not null
);
-- Images are compressed already.
alter table media alter column bytes set storage external;
create index media_to_review on media (created_at) where not kept;

-- Which records hold an image. The key to media also keeps the purge from taking one in use.
create table submission_media (
  media_key uuid not null references media,
  submission_id uuid not null references submissions,
  primary key (media_key, submission_id)
);
`;
