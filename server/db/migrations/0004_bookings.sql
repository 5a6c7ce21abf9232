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
create index bookings_by_property on bookings (property_id, tenant_id);
create index bookings_live_by_owner on bookings (owner_id, start_date, id) where holds_bed;
-- It holds all that availability reads, so the planner prefers it to the constraint's slower index.
create index bookings_live_by_property on bookings (property_id, end_date)
  include (bed, start_date, hold_expires_at) where holds_bed;
create index bookings_holds on bookings (hold_expires_at) where hold_expires_at is not null;
create index bookings_starting on bookings (start_date) where status = 'confirmed';
create index bookings_ending on bookings (end_date) where status = 'active';

create table payments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  booking_id uuid not null references bookings,
  owner_id uuid not null references users,
  amount bigint not null,
  deposit bigint not null,
  currency text not null,
  -- Not unique: a second capture on one order gets a row of its own, to be refunded.
  provider_order_id text not null,
  provider_payment_id text unique,
  status text not null check (status in ('created', 'paid', 'failed', 'refunded')),
  failure_reason text,
  is_income boolean not null default false,
  paid_at timestamptz(3),
  refund_status text check (refund_status in ('requested', 'pending', 'processed', 'failed')),
  refund_reason text check (refund_reason in ('cancelled', 'late', 'duplicate', 'mismatch')),
  refund_attempt integer not null default 0,
  provider_refund_id text,
  refunded_at timestamptz(3),
  created_at timestamptz(3) not null,
  check ((status in ('paid', 'refunded')) = (paid_at is not null)),
  check ((status = 'refunded') = (refunded_at is not null))
);
create index payments_by_booking on payments (booking_id, sequence);
create index payments_by_order on payments (provider_order_id);
create unique index payments_one_open on payments (booking_id) where status = 'created';
create unique index payments_one_income on payments (booking_id) where is_income;
create index payments_income on payments (owner_id, paid_at, id) include (amount, deposit)
  where is_income;
create index payments_refunded on payments (owner_id, refunded_at, id) include (amount, deposit)
  where is_income and refunded_at is not null;
create index payments_being_refunded on payments (owner_id) where refund_status <> 'processed';
