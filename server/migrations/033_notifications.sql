create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  subject_id uuid not null,
  at timestamptz not null,
  delivered boolean not null,
  read boolean not null default false
);
create index on notifications (user_id, at desc);
create index on notifications (at) where not delivered;
create index on notifications (subject_id) where not delivered;
