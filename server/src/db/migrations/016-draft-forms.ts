export const draftForms = `
alter table templates
  -- Whose it is while it has no units.
  add column owner_id uuid references members on delete set null,
  -- The row stays, so that a late repeat of its POST cannot bring it back.
  add column deleted boolean not null default false;
`;
