create table threads (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references users on delete cascade,
  doctor_id uuid not null references practitioners on delete cascade,
  emergency boolean not null,
  patient_unread integer not null default 0,
  doctor_unread integer not null default 0,
  last_sent_at timestamptz,
  unique (patient_id, doctor_id, emergency)
);
create index on threads (doctor_id, last_sent_at);

create table messages (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  thread_id uuid not null references threads on delete cascade,
  sender_id uuid not null,
  body text not null,
  sent_at timestamptz not null
);
create index on messages (thread_id, position);
