create type user_role as enum ('patient', 'pharmacy', 'doctor', 'courier', 'reviewer', 'support', 'provider');
create type user_language as enum ('fr', 'bm', 'en');
create type subscription_tier as enum ('none', 'freemium', 'premium', 'vip');
create type profile_relation as enum ('self', 'child', 'parent', 'spouse', 'other');

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  email text unique,
  name text,
  language user_language not null default 'fr',
  picture_mode boolean not null default false,
  role user_role not null default 'patient',
  pharmacy_id uuid references pharmacies,
  profile_id uuid unique,
  created_at timestamptz not null,
  check (phone is not null or email is not null),
  check ((role = 'pharmacy') = (pharmacy_id is not null))
);
create index on users (pharmacy_id) where pharmacy_id is not null;
create index on users (role) where role <> 'patient';

create table profiles (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null references users on delete cascade,
  linked_user_id uuid references users on delete set null,
  name text not null,
  birth_date date not null,
  relation profile_relation not null
);
create index on profiles (owner_user_id);

alter table users add foreign key (profile_id) references profiles on delete set null;
alter table idempotency_keys add foreign key (user_id) references users on delete cascade;

create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  tier subscription_tier not null,
  expires_at timestamptz not null
);
