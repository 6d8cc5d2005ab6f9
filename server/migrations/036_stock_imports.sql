create type import_outcome as enum (
  'changed', 'added', 'unchanged',
  'bad_price', 'bad_quantity', 'conflicting', 'other_strength', 'other_form', 'other_pack', 'ambiguous',
  'unknown', 'repeated'
);

-- A preview, kept so that what is applied is what was shown. A pharmacy's next one replaces it.
create table stock_imports (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null unique references pharmacies on delete cascade,
  created_at timestamptz not null
);

create table stock_import_lines (
  import_id uuid not null references stock_imports on delete cascade,
  line integer not null,
  text text not null,
  outcome import_outcome not null,
  -- For a line left out: the value that was not understood, or what the catalogue has instead.
  hint text,
  candidate_ids uuid[],
  medicine_id uuid references medicines on delete cascade,
  price_xof integer,
  previous_price_xof integer,
  available boolean,
  primary key (import_id, line),
  check (num_nulls(medicine_id, price_xof, available) in (0, 3))
);
