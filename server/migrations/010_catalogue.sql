create extension if not exists pg_trgm;
create extension if not exists fuzzystrmatch;

create type medicine_form as enum (
  'tablet', 'capsule', 'effervescent', 'slow_release', 'syrup', 'suspension', 'sachet', 'drops', 'eye_drops',
  'cream', 'ointment', 'gel', 'lotion', 'spray', 'inhaler', 'suppository', 'pessary', 'injection', 'device',
  'other'
);
create type medicine_family as enum (
  'pain', 'malaria', 'infections', 'digestion', 'breathing', 'allergy', 'vitamins', 'skin', 'eyes', 'heart',
  'diabetes', 'women', 'nerves', 'supplies', 'other'
);

create table substances (
  id uuid primary key default gen_random_uuid(),
  key text not null unique,
  name text not null,
  sort_name text collate "C" not null,
  family medicine_family not null
);

create table medicines (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  substance text not null,
  strength text not null,
  form medicine_form not null,
  pack text not null,
  family medicine_family not null,
  prescription_only boolean not null,
  substance_id uuid not null references substances,
  -- The same however a file spells the product.
  product_key text not null unique,
  -- Shared by the products of one substance, strength and form.
  group_key text not null,
  sort_name text collate "C" not null,
  terms tsvector not null
);
create index on medicines using gin (terms) with (fastupdate = off);
create index on medicines (group_key);
create index on medicines (substance_id);
create index on medicines (family);

-- Each distinct word of a name or substance, to correct typing against.
create table medicine_words (word text collate "C" primary key);
create index on medicine_words using gist (word gist_trgm_ops (siglen = 128));
