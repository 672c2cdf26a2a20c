export const inviteSenders = `
alter table invites
  add column sender_id uuid references members,
  add column ended boolean not null default false;

delete from invites
where used_at is null and unit_id in (select id from units where archived);
`;
