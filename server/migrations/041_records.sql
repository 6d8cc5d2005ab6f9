create type record_type as enum ('prescription', 'report', 'vaccine');

create table record_items (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  type record_type not null,
  title text,
  date date not null,
  note text,
  vaccine_name text,
  lines jsonb not null default '[]',
  doctor_prescription_id uuid,
  created_at timestamptz not null,
  check ((type = 'vaccine') = (vaccine_name is not null))
);
create index on record_items (profile_id, date desc, created_at desc);

create table record_files (
  item_id uuid not null references record_items on delete cascade,
  file_ref uuid not null references media,
  position smallint not null,
  primary key (item_id, file_ref)
);
create index on record_files (file_ref);
