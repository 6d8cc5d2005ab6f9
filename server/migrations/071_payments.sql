create type payment_method as enum ('mobile_money', 'card');
create type payment_status as enum ('pending', 'succeeded', 'failed');
create type refund_status as enum ('owed', 'settled');
create type refund_reason as enum ('cancelled', 'switched_to_pickup', 'unexpected_payment');

create table payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  request_key text,
  method payment_method not null,
  phone text,
  amount_xof integer not null check (amount_xof > 0),
  refunded_xof integer not null default 0,
  status payment_status not null default 'pending',
  reference text,
  page_url text,
  poll_at timestamptz,
  created_at timestamptz not null,
  unique (order_id, request_key),
  check (refunded_xof between 0 and case status when 'succeeded' then amount_xof else 0 end)
);
create unique index one_pending_attempt_per_order on payments (order_id) where status = 'pending';
create index on payments (poll_at) where poll_at is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  order_id uuid not null references orders,
  amount_xof integer not null check (amount_xof > 0),
  reason refund_reason not null,
  status refund_status not null default 'owed',
  -- What the provider knows it by. A transfer that the provider turned down is tried again under a new one.
  transfer_id uuid not null default gen_random_uuid(),
  reference text,
  poll_at timestamptz,
  created_at timestamptz not null,
  unique (payment_id, reason)
);
create index on refunds (order_id);
create index on refunds (poll_at) where poll_at is not null;
