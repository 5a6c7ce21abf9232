create table building_notices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  owner_id uuid not null references users,
  author_id uuid not null references users,
  property_ids uuid[] not null check (cardinality(property_ids) > 0),
  text text not null,
  until date not null,
  created_at timestamptz(3) not null,
  edited_at timestamptz(3)
);
create index building_notices_by_owner on building_notices (owner_id, until);
create index building_notices_by_author on building_notices (author_id);
