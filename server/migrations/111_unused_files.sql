-- A file is flagged when it is new and whenever it loses a reference, by a cascade too.
-- The sweep that erases unused files then looks at flagged ones only.
alter table media add maybe_unused boolean not null default true;
create index on media (created_at) where maybe_unused;

create function flag_record_file() returns trigger language plpgsql as $$
begin
  update media set maybe_unused = true where id = old.file_ref;
  return null;
end $$;
create trigger flag_file after delete on record_files for each row execute function flag_record_file();

create function flag_request_files() returns trigger language plpgsql as $$
begin
  update media set maybe_unused = true where id = any(old.file_refs);
  return null;
end $$;
create trigger flag_files after delete or update of file_refs on prescription_requests
  for each row execute function flag_request_files();
