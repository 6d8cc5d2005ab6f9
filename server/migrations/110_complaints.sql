create type complaint_status as enum ('received', 'in_review', 'closed');

create table complaints (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  order_id uuid references orders,
  subject text not null,
  text text not null,
  status complaint_status not null default 'received',
  reply text,
  created_at timestamptz not null,
  closed_at timestamptz,
  check (num_nonnulls(reply, closed_at) = case status when 'closed' then 2 else 0 end)
);
create index on complaints (user_id, created_at desc);
create index on complaints (created_at) where closed_at is null;
create index on complaints (closed_at desc) where closed_at is not null;
