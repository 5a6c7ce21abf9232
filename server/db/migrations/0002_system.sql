create table installation (
  singleton boolean primary key default true check (singleton),
  demo boolean not null,
  demo_secret text,
  seeded_at timestamptz(3)
);

create table jobs (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  key text,
  payload jsonb not null,
  run_at timestamptz(3) not null,
  attempts integer not null default 0,
  lease_id uuid,
  unique (kind, key)
);
create index jobs_due on jobs (run_at);

create table rate_limits (
  key text primary key,
  count integer not null,
  resets_at timestamptz(3) not null
);

create table idempotency_keys (
  user_id uuid not null references users,
  route text not null,
  key text not null,
  response json,
  created_at timestamptz(3) not null,
  primary key (user_id, route, key)
);
create index idempotency_keys_by_age on idempotency_keys (created_at);

-- Socket.IO's adapter passes events that are too large for NOTIFY through this table.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
