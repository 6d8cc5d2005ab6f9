create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  response text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);

-- The shapes of these two tables belong to @socket.io/postgres-adapter and rate-limiter-flexible.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
