export const limits = `
-- What counts towards a member's upload limits.
create table upload_totals (
  member_id uuid primary key,
  -- In UTC.
  day date not null,
  day_bytes bigint not null,
  -- No less than the uploads that no record holds. It only grows, until it is counted afresh.
  unheld_bytes bigint not null
);
create index media_by_uploader on media (uploader_id) where not kept;

-- Organisations take turns at each channel.
drop index deliveries_to_send;
create index deliveries_to_send
  on deliveries (channel, coalesce(org_id, '00000000-0000-0000-0000-000000000000'), priority desc, due_at)
  where state = 'pending' and offered_at is null and not held;
`;
