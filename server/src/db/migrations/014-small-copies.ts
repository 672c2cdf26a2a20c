export const smallCopies = `
alter table media
  -- "bytes" is the best copy that has arrived. This says that it is only the small one.
  add column only_small boolean not null default false,
  -- The small copy of an image that is there in full.
  add column small bytea,
  -- The full size as its sender declared it.
  add column full_bytes integer,
  add column full_sha256 text,
  -- When its sender was last heard from. Null unless the full size is expected.
  add column awaited_since timestamptz;
alter table media alter column small set storage external;
create index media_awaited on media (awaited_since) where awaited_since is not null;

-- The start of a full size, with no gaps.
create table media_parts (
  media_key uuid not null references media on delete cascade,
  start integer not null,
  bytes bytea not null,
  primary key (media_key, start)
);
alter table media_parts alter column bytes set storage external;
`;
