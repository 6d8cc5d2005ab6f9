create table sheets (
  substance_id uuid not null references substances on delete cascade,
  language user_language not null,
  uses text not null,
  warnings text not null,
  revision integer not null,
  reviewed_by uuid references users on delete set null,
  reviewed_at timestamptz,
  primary key (substance_id, language)
);
