-- Outlives its user, so that a receipt is never honoured twice.
create table purchases (
  id text primary key,
  user_id uuid references users on delete set null,
  tier subscription_tier not null,
  granted_at timestamptz not null
);
create index on purchases (user_id);
