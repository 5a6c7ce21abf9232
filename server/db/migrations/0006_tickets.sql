-- One row an owner. Every change to that owner's tickets locks it first, so they happen in turn.
create table ticket_books (
  owner_id uuid primary key references users,
  last_number integer not null default 0
);

create function epoch_seconds(instant timestamptz) returns bigint
language sql immutable parallel safe
return extract(epoch from instant - timestamptz '1970-01-01 00:00:00+00')::bigint;

create table tickets (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  number integer not null,
  property_id uuid not null references properties,
  booking_id uuid references bookings,
  tenant_id uuid references users,
  category text not null check (
    category in ('plumbing', 'electrical', 'appliance', 'cleaning', 'other')
  ),
  description text not null,
  -- Only a common-area ticket has one, and residents see it.
  title text check (title is null or tenant_id is null),
  room text,
  urgency text not null default 'normal' check (urgency in ('emergency', 'normal', 'low')),
  entry_permission text check (entry_permission in ('call_first', 'when_home', 'if_away')),
  entry_from text,
  entry_to text,
  status text not null check (
    status in ('submitted', 'assigned', 'in_progress', 'completed', 'cancelled')
  ),
  assignee_id uuid references users,
  waiting_on text check (waiting_on in ('part', 'tenant', 'owner')),
  waiting_until date,
  repair_at timestamptz(3),
  parts_cost bigint not null default 0,
  labour_cost bigint not null default 0,
  rating integer check (rating between 1 and 5),
  parent_id uuid references tickets,
  report_count integer not null default 0,
  follow_up_id uuid references tickets,
  follow_up_of_id uuid references tickets,
  is_repeat boolean not null default false,
  cover_photo_id uuid,
  created_at timestamptz(3) not null,
  due_at timestamptz(3) not null,
  assigned_at timestamptz(3),
  completed_at timestamptz(3),
  closed_at timestamptz(3),
  -- Each list's whole order as one number, so that an index and a cursor can follow it.
  -- The inbox: emergencies, then the rest by due time, then the closed ones, latest first.
  inbox_order bigint not null generated always as (
    case
      when closed_at is not null then 40000000000 - epoch_seconds(closed_at)
      when urgency = 'emergency' then epoch_seconds(due_at)
      else 10000000000 + epoch_seconds(due_at)
    end
  ) stored,
  -- A staff member's tasks: by urgency, then by repair time, or due time while there is none.
  task_order bigint not null generated always as (
    case
      when closed_at is not null then 40000000000 - epoch_seconds(closed_at)
      else epoch_seconds(coalesce(repair_at, due_at))
        + case urgency when 'emergency' then 0 when 'normal' then 10000000000 else 20000000000 end
    end
  ) stored,
  unique (owner_id, number),
  check (status in ('submitted', 'cancelled') or assignee_id is not null),
  check ((status = 'completed') = (completed_at is not null)),
  check ((status in ('completed', 'cancelled')) = (closed_at is not null))
);
create index tickets_inbox on tickets (owner_id, inbox_order, number, id) where parent_id is null;
create index tickets_inbox_by_status on tickets (owner_id, status, inbox_order, number, id)
  where parent_id is null;
create index tickets_open_by_due_time on tickets (owner_id, due_at)
  where parent_id is null and closed_at is null;
create index tickets_by_tenant on tickets (tenant_id, inbox_order) where tenant_id is not null;
create index tickets_by_assignee on tickets (assignee_id, task_order, number, id)
  where assignee_id is not null;
create index tickets_by_property on tickets (property_id, category, created_at);
create index tickets_by_parent on tickets (parent_id) where parent_id is not null;
create index tickets_open_common_areas on tickets (property_id)
  where title is not null and closed_at is null;
create index tickets_by_opening on tickets (owner_id, created_at);
create index tickets_by_closing on tickets (owner_id, closed_at) where closed_at is not null;

create table ticket_events (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  ticket_id uuid not null references tickets,
  -- Null when a rule acted, as in an automatic assignment.
  actor_id uuid references users,
  kind text not null,
  from_status text,
  to_status text not null,
  assignee_id uuid references users,
  note text,
  private boolean not null default false,
  photo_ids uuid[] not null default '{}',
  details jsonb not null default '{}',
  at timestamptz(3) not null
);
create index ticket_events_in_order on ticket_events (ticket_id, sequence);
create index ticket_events_by_actor on ticket_events (actor_id);
create index ticket_events_by_assignee on ticket_events (assignee_id) where assignee_id is not null;

-- The inbox's counts, kept by trigger so that reading them costs the same for every owner.
create table ticket_tallies (
  owner_id uuid not null references users,
  status text not null,
  count integer not null,
  primary key (owner_id, status)
);

create function tally_new_tickets() returns trigger language plpgsql as $$
begin
  insert into ticket_tallies
  select owner_id, status, count(*) from added where parent_id is null group by owner_id, status
  on conflict (owner_id, status) do update set count = ticket_tallies.count + excluded.count;
  return null;
end $$;

create trigger tally_new after insert on tickets
referencing new table as added
for each statement execute function tally_new_tickets();

create function tally_moved_ticket() returns trigger language plpgsql as $$
begin
  update ticket_tallies set count = count - 1
  where owner_id = old.owner_id and status = old.status and old.parent_id is null;
  insert into ticket_tallies select new.owner_id, new.status, 1 where new.parent_id is null
  on conflict (owner_id, status) do update set count = ticket_tallies.count + 1;
  return null;
end $$;

create trigger tally_moved after update on tickets
for each row when ((old.status, old.parent_id) is distinct from (new.status, new.parent_id))
execute function tally_moved_ticket();
