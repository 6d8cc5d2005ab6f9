-- A courier is on shift while they have a row here.
create table courier_shifts (
  courier_id uuid primary key references users on delete cascade,
  active_at timestamptz not null,
  -- Where it started, which says in which town they ride.
  lat double precision,
  lng double precision
);

create table courier_positions (
  order_id uuid not null references orders on delete cascade,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  primary key (order_id, at)
);

create type run_outcome as enum ('delivered', 'nobody_home', 'given_back');

create table delivery_runs (
  id uuid primary key default gen_random_uuid(),
  courier_id uuid not null references users on delete cascade,
  order_id uuid not null references orders on delete cascade,
  outcome run_outcome not null,
  -- The order loses its address when its patient's account is deleted.
  to_district text not null,
  ended_at timestamptz not null
);
create index on delivery_runs (courier_id, ended_at);
create unique index one_handover_per_order on delivery_runs (order_id) where outcome = 'delivered';

-- Orders that were ready ahead of their day, and of which couriers have since been told.
create table scheduled_offers (
  order_id uuid primary key references orders on delete cascade
);
