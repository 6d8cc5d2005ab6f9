create extension if not exists btree_gist;

create type specialty as enum (
  'general', 'paediatrics', 'gynaecology', 'cardiology', 'dermatology', 'diabetology', 'ophthalmology', 'dentistry',
  'physiotherapy', 'massage', 'nutrition', 'home_nursing', 'midwifery'
);
create type slot_mode as enum ('video', 'in_person', 'wellness');

create table practitioners (
  user_id uuid primary key references users on delete cascade,
  specialty specialty not null,
  place text not null,
  on_call boolean not null default false,
  home_visits boolean not null default false
);

create table slots (
  id uuid primary key default gen_random_uuid(),
  practitioner_id uuid not null references practitioners on delete cascade,
  mode slot_mode not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  booked_by uuid references profiles on delete set null,
  constraint one_booking_at_a_time
    exclude using gist (practitioner_id with =, tstzrange(starts_at, ends_at) with &&) where (booked_by is not null),
  constraint no_overlap_within_a_mode
    exclude using gist (practitioner_id with =, tstzrange(starts_at, ends_at) with &&, mode with =)
);
create index on slots (practitioner_id, mode, starts_at);
create index on slots (practitioner_id, starts_at) where booked_by is not null;
create index on slots (starts_at) where booked_by is null;
create index on slots (booked_by) where booked_by is not null;
