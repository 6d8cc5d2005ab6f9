create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  identifier text not null,
  by_sms boolean not null,
  code_hash text not null,
  tries_left smallint not null,
  failures smallint not null default 0,
  created_at timestamptz not null
);
create index on sign_in_codes (identifier);
create index on sign_in_codes (created_at);
