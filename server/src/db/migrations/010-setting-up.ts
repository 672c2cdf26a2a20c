export const settingUp = `
alter table organisations add column setting_up boolean not null default true;

-- An organisation that has published a form is already at work.
update organisations set setting_up = false
where exists (select from templates where org_id = organisations.id and version > 0);
`;
