create type media_kind as enum ('photo', 'pdf');

create table media (
  id uuid primary key,
  uploader_id uuid references users on delete set null,
  kind media_kind not null,
  created_at timestamptz not null
);
create index on media (uploader_id);
