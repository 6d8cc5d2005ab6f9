create type order_status as enum (
  'awaiting_payment', 'paid', 'preparing', 'ready', 'out_for_delivery', 'delivered', 'picked_up', 'cancelled'
);
create type order_mode as enum ('delivery', 'pickup');
create type order_canceller as enum ('patient', 'pharmacy', 'support', 'expiry', 'prescription');

create table orders (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity (start with 1001),
  user_id uuid references users on delete set null,
  profile_id uuid references profiles on delete set null,
  pharmacy_id uuid not null references pharmacies,
  request_id uuid,
  quote_id uuid,
  doctor_prescription_id uuid,

  lines jsonb not null,
  items_xof integer not null check (items_xof > 0),
  delivery_fee_xof integer not null check (delivery_fee_xof >= 0),
  total_xof integer not null generated always as (items_xof + delivery_fee_xof) stored,
  -- A VIP's firstFreeDeliveryUsedMonth. The order holds it, so that cancelling the order frees it.
  free_delivery_month text,
  -- The live attempt: pending while the order is unpaid, and afterwards the one that paid it.
  payment_id uuid,

  mode order_mode not null,
  address jsonb,
  distance_km double precision not null,
  priority boolean not null default false,
  bulk boolean not null default false,
  scheduled_for timestamptz,
  courier_id uuid references users on delete set null,
  -- Who is bringing an undelivered parcel back to the pharmacy.
  returning_courier_id uuid references users on delete set null,
  pickup_code text,
  handover_code text,
  handover_misses smallint not null default 0,

  status order_status not null default 'awaiting_payment',
  steps jsonb not null,
  cancelled_by order_canceller,
  cancel_reason text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  paid_at timestamptz,
  closed_at timestamptz,

  check (courier_id is null or (mode = 'delivery' and pickup_code is null)),
  check (mode = 'delivery' or delivery_fee_xof = 0),
  check ((closed_at is not null) = (status in ('delivered', 'picked_up', 'cancelled')))
);

create unique index one_order_per_request on orders (request_id) where status <> 'cancelled';
create unique index one_free_delivery_a_month on orders (user_id, free_delivery_month) where free_delivery_month is not null;
create unique index one_order_per_pickup_code on orders (pharmacy_id, pickup_code) where pickup_code is not null;

create index on orders (user_id, number desc);
create index on orders (profile_id);
create index on orders (request_id) where request_id is not null;
create index on orders (doctor_prescription_id) where doctor_prescription_id is not null;
create index on orders (pharmacy_id, paid_at) where paid_at is not null;
create index on orders (pharmacy_id) where closed_at is null;
create index on orders (courier_id, closed_at) where courier_id is not null;
create index on orders (updated_at) where status = 'ready' and courier_id is not null;
create index on orders (returning_courier_id) where returning_courier_id is not null;
create index on orders (created_at) where status = 'awaiting_payment';
create index on orders (priority desc, paid_at) where status = 'ready' and mode = 'delivery' and courier_id is null;
