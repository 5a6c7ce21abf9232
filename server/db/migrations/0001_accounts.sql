create extension if not exists btree_gist;

create table users (
  id uuid primary key default gen_random_uuid(),
  role text check (role in ('tenant', 'owner', 'staff')),
  name text not null default '',
  phone text constraint users_phone_unique unique,
  email text constraint users_email_unique unique,
  unproven_phone text,
  owner_id uuid references users,
  notification_settings jsonb not null
    default '{"visits": true, "tickets": true, "bookings": true, "chat": true}',
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  check ((role is not distinct from 'staff') = (owner_id is not null))
);
create index users_by_employer on users (owner_id) where owner_id is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  generation integer not null default 0,
  rotated_at timestamptz(3) not null,
  device_token text
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_age on sessions (rotated_at);

create table one_time_codes (
  key text primary key,
  code_hash text not null,
  expires_at timestamptz(3) not null
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users,
  category text not null,
  kind text not null,
  title text not null,
  body text not null,
  link text not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3)
);
create index notifications_newest on notifications (user_id, sequence);
create index notifications_unread on notifications (user_id) where read_at is null;

create table photos (
  id uuid primary key default gen_random_uuid(),
  uploader_id uuid not null references users,
  parent_type text check (parent_type in ('property', 'ticket', 'message')),
  parent_id uuid,
  "order" integer not null default 0,
  width integer not null,
  height integer not null,
  created_at timestamptz(3) not null,
  check ((parent_type is null) = (parent_id is null))
);
create index photos_by_parent on photos (parent_id, "order");
create index photos_by_uploader on photos (uploader_id);
create index photos_unattached on photos (created_at) where parent_id is null;
