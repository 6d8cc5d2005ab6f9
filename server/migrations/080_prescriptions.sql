-- `chosen` is never stored: a request is chosen exactly while it has an uncancelled order.
create type request_status as enum ('draft', 'sent', 'quoted', 'expired', 'cancelled');
create type extraction_status as enum ('none', 'pending', 'done', 'failed');

-- A PrescriptionUpload, with up to three images. Its remindersSent are counted in `notifications`.
create table prescription_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  file_refs uuid[] not null,
  doctor_prescription_id uuid references doctor_prescriptions on delete cascade,
  extract_consent boolean not null default false,
  extraction extraction_status not null default 'none',
  extraction_retries smallint not null default 0,
  lines jsonb not null default '[]',
  note text not null default '',
  status request_status not null default 'draft',
  lat double precision,
  lng double precision,
  district text,
  created_at timestamptz not null,
  sent_at timestamptz,
  expires_at timestamptz not null,
  first_quoted_at timestamptz,
  ever_chosen boolean not null default false,
  check (cardinality(file_refs) between 1 and 3 or doctor_prescription_id is not null),
  check (extract_consent or extraction = 'none'),
  check (num_nulls(sent_at, lat, lng, district) in (0, 4)),
  check (sent_at is not null or status in ('draft', 'cancelled'))
);
create index on prescription_requests (user_id, expires_at);
create index on prescription_requests (profile_id);
create index on prescription_requests (doctor_prescription_id) where doctor_prescription_id is not null;
create index on prescription_requests using gin (file_refs);
create index on prescription_requests (expires_at) where status in ('sent', 'quoted');
create index on prescription_requests (expires_at) where sent_at is null;
create index on prescription_requests (created_at) where extraction = 'pending';

create table request_recipients (
  request_id uuid not null references prescription_requests on delete cascade,
  pharmacy_id uuid not null references pharmacies on delete cascade,
  distance_km double precision not null,
  received_at timestamptz not null,
  declined boolean not null default false,
  primary key (request_id, pharmacy_id)
);
create index on request_recipients (pharmacy_id, received_at);

-- A revision is a new row, so that a patient only ever chooses the lines that they saw.
create table quotes (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null,
  pharmacy_id uuid not null,
  lines jsonb not null,
  total_xof integer not null check (total_xof > 0),
  created_at timestamptz not null,
  withdrawn_at timestamptz,
  foreign key (request_id, pharmacy_id) references request_recipients on delete cascade
);
create index on quotes (request_id);
create unique index on quotes (request_id, pharmacy_id) where withdrawn_at is null;
