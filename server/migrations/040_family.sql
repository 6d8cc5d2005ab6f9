alter table profiles
  add guardian_notice_at timestamptz,
  add check (linked_user_id is null or (relation <> 'self' and linked_user_id <> owner_user_id));
create unique index on profiles (linked_user_id);
create index on profiles (guardian_notice_at) where guardian_notice_at is not null;

-- With a profile, the invite hands that dependant their own sign-in. Without one, it asks an adult for a link.
create table family_invites (
  code_hash text primary key,
  inviter_id uuid not null references users on delete cascade,
  profile_id uuid unique references profiles on delete cascade,
  relation profile_relation not null check (relation <> 'self'),
  expires_at timestamptz not null
);
create index on family_invites (inviter_id);
create index on family_invites (expires_at);

create table invite_misses (
  user_id uuid not null references users on delete cascade,
  at timestamptz not null
);
create index on invite_misses (user_id);

-- Moves everything that refers to one profile onto another. It follows the foreign keys,
-- so a table added later cannot be forgotten and lose its rows to the cascade.
create function merge_profiles(dropped uuid, kept uuid) returns void language plpgsql as $$
declare
  reference record;
begin
  for reference in
    select conrelid::regclass as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'profiles'::regclass
  loop
    execute format('update %s set %2$I = $1 where %2$I = $2', reference.table_name, reference.column_name)
    using kept, dropped;
  end loop;
  delete from profiles where id = dropped;
end $$;
