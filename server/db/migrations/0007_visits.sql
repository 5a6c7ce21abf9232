create table visits (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  property_id uuid not null references properties,
  owner_id uuid not null references users,
  tenant_id uuid not null references users,
  slot_start timestamptz(3) not null,
  note text,
  status text not null check (status in ('pending', 'confirmed', 'declined', 'cancelled', 'done')),
  reason text,
  ending text,
  choices timestamptz(3)[] not null default '{}',
  other_times timestamptz(3)[] not null default '{}',
  -- Queries compare these two with the clock, so that a late job never shows a stale visit.
  live_until timestamptz(3) not null,
  listed_until timestamptz(3) not null,
  replaces_id uuid,
  calendar_uid uuid not null,
  nudged boolean not null default false,
  tenant_absent boolean not null default false,
  owner_absent boolean not null default false,
  history jsonb not null,
  created_at timestamptz(3) not null,
  answered_at timestamptz(3),
  confirmed_at timestamptz(3),
  check ((status in ('declined', 'cancelled')) = (ending is not null)),
  check ((status = 'pending') = (cardinality(choices) > 0)),
  constraint visits_one_at_a_time_for_owner exclude using gist (
    owner_id with =,
    tsrange(timezone('UTC', slot_start), timezone('UTC', slot_start) + interval '30 minutes') with &&
  ) where (status = 'confirmed'),
  constraint visits_one_at_a_time_for_tenant exclude using gist (
    tenant_id with =,
    tsrange(timezone('UTC', slot_start), timezone('UTC', slot_start) + interval '30 minutes') with &&
  ) where (status = 'confirmed')
);
create index visits_by_owner on visits (owner_id, slot_start, id);
create index visits_by_tenant on visits (tenant_id, slot_start, id);
create index visits_by_property on visits (property_id, created_at);
create index visits_pending on visits (owner_id, slot_start, id) where status = 'pending';
create index visits_held on visits (owner_id, slot_start, id) where status in ('confirmed', 'done');
create index visits_listed_for_tenant on visits (tenant_id, listed_until);
create index visits_missed on visits (owner_id, tenant_id) where tenant_absent;

create table owner_availability (
  owner_id uuid primary key references users,
  rules jsonb not null
);

create table visit_settings (
  property_id uuid primary key references properties,
  auto_confirm boolean not null default false,
  meeting_instructions text
);
