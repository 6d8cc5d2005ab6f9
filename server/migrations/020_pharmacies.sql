create table pharmacies (
  id uuid primary key default gen_random_uuid(),
  -- The 3 of "Pharmacy 3": the same in every list, so that a patient can tell masked pharmacies apart.
  public_number integer generated always as identity unique,
  -- Its id in the operator's file, by which a later import finds it again.
  source_ref text unique,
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
create index stock_offers on stock (medicine_id, price_xof) include (pharmacy_id) where available;

-- Weekday 0 is Sunday, and 7 any public holiday. Times are minutes from that day's midnight.
create table opening_hours (
  pharmacy_id uuid not null references pharmacies on delete cascade,
  weekday smallint not null check (weekday between 0 and 7),
  opens smallint not null check (opens between 0 and 1439),
  closes smallint not null check (closes - opens between 1 and 1440),
  primary key (pharmacy_id, weekday)
);

-- A shift lasts twelve hours, from 08:00 or 20:00. Shifts in a row make one period on duty.
create table duty_shifts (
  pharmacy_id uuid not null references pharmacies on delete cascade,
  starts_at timestamptz not null,
  primary key (pharmacy_id, starts_at)
);
create index on duty_shifts (starts_at) include (pharmacy_id);

create table holidays (
  day date primary key,
  name text not null
);

-- Mali's fixed-date holidays, after vacanza/holidays (MIT). The operator adds those that move.
insert into holidays (day, name)
select make_date(year, month, day), name
from generate_series(2025, 2075) as year, (values
  (1, 1, 'Jour de l''An'),
  (1, 14, 'Journée nationale de la souveraineté retrouvée'),
  (1, 20, 'Journée de l''Armée'),
  (3, 26, 'Journée du 26 mars'),
  (5, 1, 'Fête du Travail'),
  (5, 25, 'Journée de l''Afrique'),
  (9, 22, 'Fête nationale'),
  (12, 25, 'Noël')
) as fixed (month, day, name);
