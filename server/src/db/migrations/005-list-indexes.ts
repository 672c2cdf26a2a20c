export const listIndexes = `
create index on submissions (org_id, submitted_at, id);
`;
