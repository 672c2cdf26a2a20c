export const trustedTime = `
create table trusted_time (
  only_row boolean primary key default true check (only_row),
  trusted_at timestamptz not null,
  -- What the server's clock said at that moment.
  clock_at timestamptz not null,
  -- The trusted time of the clock's last leap.
  leapt_at timestamptz not null
);

-- A database that is in use starts from its last sign-in or refresh, in case the clock is wrong today.
insert into trusted_time (trusted_at, clock_at, leapt_at)
select at, at, at
from (select max(expires_at) - interval '90 days' as at from refresh_tokens) last_use
where at is not null;
`;
