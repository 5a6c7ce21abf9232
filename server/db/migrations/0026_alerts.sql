create table alerts (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users,
  notification_id uuid unique references notifications on delete cascade,
  kind text not null,
  subject_type text not null,
  subject_id uuid not null,
  property_id uuid,
  at timestamptz(3),
  ticket_category text,
  ticket_number integer,
  count integer,
  only_channel text,
  created_at timestamptz(3) not null,
  due_at timestamptz(3) not null,
  claimed_until timestamptz(3),
  failures integer not null default 0,
  unanswered integer not null default 0
);
create index alerts_by_user on alerts (user_id, sequence);

create table alert_channel_choices (
  user_id uuid primary key references users,
  choice text not null
);

create table demo_outbox (
  sequence bigint generated always as identity primary key,
  user_id uuid not null references users,
  property_id uuid,
  "to" text not null,
  channel text not null,
  kind text not null,
  text text not null,
  at timestamptz(3) not null
);
create index demo_outbox_by_contact on demo_outbox ("to", sequence);
