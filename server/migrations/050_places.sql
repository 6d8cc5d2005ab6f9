create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  lat double precision not null,
  lng double precision not null,
  district text not null,
  landmark text not null,
  phone text not null,
  used_at timestamptz not null,
  unique (user_id, lat, lng, landmark)
);
