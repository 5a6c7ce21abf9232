create table links (
  token_hash text primary key,
  kind text not null,
  subject_id uuid not null,
  seed text not null,
  created_at timestamptz(3) not null
);
create index links_by_subject on links (subject_id);

create table join_requests (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  property_id uuid not null references properties,
  owner_id uuid not null references users,
  user_id uuid not null references users,
  name text not null,
  room text,
  declined boolean not null default false,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  unique (user_id, property_id)
);
create index join_requests_by_owner on join_requests (owner_id, sequence) where not declined;
create index join_requests_by_property on join_requests (property_id, sequence);
create index join_requests_by_expiry on join_requests (expires_at);
