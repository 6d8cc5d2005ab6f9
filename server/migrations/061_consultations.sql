create type consultation_status as enum ('booked', 'waiting', 'live', 'done', 'cancelled');
create type consultation_cancellation as enum ('by_patient', 'by_doctor', 'missed');
create type doctor_prescription_status as enum ('valid', 'used', 'revoked');

-- The mode and times are copied from the slot, which may be removed once a cancellation has freed it.
create table consultations (
  id uuid primary key default gen_random_uuid(),
  slot_id uuid unique references slots on delete set null,
  doctor_id uuid not null references practitioners on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  user_id uuid references users on delete set null,
  mode slot_mode not null check (mode <> 'wellness'),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reason text not null,
  status consultation_status not null default 'booked',
  status_at timestamptz not null,
  cancellation consultation_cancellation,
  call_id uuid not null unique default gen_random_uuid(),
  check ((status = 'cancelled') = (cancellation is not null))
);
create index on consultations (doctor_id, starts_at);
create index on consultations (profile_id);
create index on consultations (user_id);
create index on consultations (ends_at) where status in ('booked', 'waiting', 'live');

-- A prescription is the patient's: it outlives its doctor's account.
create table doctor_prescriptions (
  id uuid primary key default gen_random_uuid(),
  consultation_id uuid references consultations on delete set null,
  doctor_id uuid references users on delete set null,
  doctor_name text not null,
  profile_id uuid not null references profiles on delete cascade,
  user_id uuid references users on delete set null,
  lines jsonb not null,
  advice text not null,
  verify_code text not null unique,
  status doctor_prescription_status not null default 'valid',
  status_at timestamptz not null,
  used_by_pharmacy_id uuid references pharmacies on delete set null,
  used_for_order_id uuid unique,
  replacement_id uuid unique references doctor_prescriptions deferrable initially deferred,
  issued_at timestamptz not null
);
create unique index one_standing_prescription on doctor_prescriptions (consultation_id)
  where status <> 'revoked' and replacement_id is null;
create index on doctor_prescriptions (consultation_id);
create index on doctor_prescriptions (doctor_id);
create index on doctor_prescriptions (profile_id);
create index on doctor_prescriptions (user_id);
