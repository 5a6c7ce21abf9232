-- users.owner_id says who employs whom; these tables hold what goes with that.
create table staff_trades (
  user_id uuid primary key references users,
  trades text[] not null
);

create table assignment_rules (
  owner_id uuid not null references users,
  category text not null,
  assignee_id uuid not null references users,
  primary key (owner_id, category)
);
create index assignment_rules_by_assignee on assignment_rules (assignee_id);

-- An invitation waits for a phone number, not an account, and is deleted once it is answered.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  kind text not null check (kind in ('staff', 'resident')),
  owner_id uuid not null references users,
  phone text not null,
  name text not null,
  trades text[] not null default '{}',
  property_id uuid references properties,
  start_date date,
  end_date date check (end_date >= start_date),
  room text,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  unique (phone, owner_id, kind),
  check (num_nonnulls(property_id, start_date, end_date) = case kind when 'resident' then 3 else 0 end)
);
create index invitations_by_owner on invitations (owner_id, kind, sequence);
create index invitations_by_expiry on invitations (expires_at);

-- These links end in the id of the person whom the notification names.
create index notifications_about_person on notifications (right(link, 36))
  where category = 'account';
