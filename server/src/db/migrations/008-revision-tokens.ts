export const revisionTokens = `
drop function stamp_revision cascade;
alter table members drop column written_in;
alter table role_assignments drop column written_in;

-- Random, because a counter goes back in a failover or a restore, and then gives one number to two states.
alter table organisations
  alter column revision drop default,
  alter column revision type uuid using gen_random_uuid(),
  alter column revision set default gen_random_uuid();
`;
