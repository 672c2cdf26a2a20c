export const lateComments = `
alter table comments add column late boolean not null default false;
`;
