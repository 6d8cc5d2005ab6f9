create table pharmacies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  district text not null,
  lat double precision not null,
  lng double precision not null,
  phone text
);

create table stock (
  pharmacy_id uuid not null references pharmacies on delete cascade,
  medicine_id uuid not null references medicines on delete cascade,
  price_xof integer not null check (price_xof > 0),
  available boolean not null,
  primary key (pharmacy_id, medicine_id)
);
