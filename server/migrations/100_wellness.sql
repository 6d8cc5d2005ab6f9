create type visit_status as enum ('requested', 'confirmed', 'done', 'cancelled');

-- With an address it is home care; without, a booking at the provider's own place.
create table visits (
  id uuid primary key default gen_random_uuid(),
  slot_id uuid unique references slots on delete set null,
  provider_id uuid not null references practitioners on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  user_id uuid references users on delete set null,
  starts_at timestamptz not null,
  address jsonb,
  note text not null,
  status visit_status not null default 'requested'
);
create index on visits (provider_id, starts_at);
create index on visits (profile_id);
create index on visits (user_id);
create index on visits (starts_at) where status in ('requested', 'confirmed');
