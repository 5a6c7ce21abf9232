create table bookings (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  owner_id uuid not null references users,
  tenant_id uuid not null references users,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  unit text not null check (unit in ('month', 'night')),
  quantity integer not null,
  rent bigint not null,
  deposit bigint not null,
  total bigint not null,
  status text not null check (
    status in ('pending_payment', 'confirmed', 'active', 'completed', 'cancelled', 'failed')
  ),
  source text not null default 'app' check (source in ('app', 'resident')),
  room text,
  bed integer not null,
  -- A constraint cannot read the clock, so lapsed holds clear this flag before a bed is given.
  holds_bed boolean not null,
  hold_expires_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint bookings_one_guest_a_bed exclude using gist (
    property_id with =, bed with =, daterange(start_date, end_date, '[]') with &&
  ) where (holds_bed)
);
create index bookings_by_tenant on bookings (tenant_id, start_date, id);
create index bookings_by_owner on bookings (owner_id, start_date, id);
