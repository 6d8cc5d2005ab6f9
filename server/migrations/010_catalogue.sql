create table medicines (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  substance text not null,
  strength text not null,
  form text not null,
  pack text not null,
  family text not null,
  prescription_only boolean not null
);
