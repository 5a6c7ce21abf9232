-- One row an owner. Every change to that owner's tickets locks it first, so they happen in turn.
alter table ticket_books rename to ticket_counters;

-- A manager's inbox reads each of their properties in order, as the owner's reads all of them.
create index tickets_inbox_of_property on tickets (property_id, inbox_order, number, id)
  where parent_id is null;
create index tickets_inbox_of_property_by_status
  on tickets (property_id, status, inbox_order, number, id) where parent_id is null;
create index tickets_open_at_property on tickets (property_id, due_at)
  where parent_id is null and closed_at is null;
create index tickets_by_repair_time on tickets (owner_id, repair_at)
  where parent_id is null and closed_at is null and repair_at is not null;

-- Counts are kept for each owner and for each property. `scope_id` is the id of either.
alter table ticket_tallies drop constraint ticket_tallies_owner_id_fkey;
alter table ticket_tallies rename owner_id to scope_id;

insert into ticket_tallies
select property_id, status, count(*) from tickets where parent_id is null
group by property_id, status;

create or replace function tally_new_tickets() returns trigger language plpgsql as $$
begin
  insert into ticket_tallies
  select scope_id, status, count(*) from added, unnest(array[owner_id, property_id]) scope_id
  where parent_id is null group by scope_id, status
  on conflict (scope_id, status) do update set count = ticket_tallies.count + excluded.count;
  return null;
end $$;

create or replace function tally_moved_ticket() returns trigger language plpgsql as $$
begin
  update ticket_tallies set count = count - 1
  where scope_id in (old.owner_id, old.property_id) and status = old.status
    and old.parent_id is null;
  insert into ticket_tallies
  select unnest(array[new.owner_id, new.property_id]), new.status, 1 where new.parent_id is null
  on conflict (scope_id, status) do update set count = ticket_tallies.count + 1;
  return null;
end $$;

alter table tickets
  -- Set while the ticket is an emergency that nobody has acknowledged.
  add column unacknowledged_since timestamptz(3),
  add column acknowledged_at timestamptz(3),
  add column acknowledged_by_id uuid references users,
  -- When the SMS gateway first took a text about this emergency.
  add column texted_at timestamptz(3),
  add check (unacknowledged_since is null or (closed_at is null and acknowledged_at is null));
create index tickets_unacknowledged on tickets (owner_id, unacknowledged_since)
  where unacknowledged_since is not null;

-- The latest text to each person about the emergencies at one property.
create table emergency_texts (
  user_id uuid not null references users,
  property_id uuid not null references properties,
  category text not null,
  due_at timestamptz(3) not null,
  sent_at timestamptz(3) not null,
  primary key (user_id, property_id)
);

-- An open emergency was acknowledged by whoever first assigned or started it, or its group. The rest
-- show as unacknowledged, and have no jobs, so nobody is texted about them.
update tickets set (acknowledged_at, acknowledged_by_id) = (
  select at, actor_id from ticket_events
  where ticket_id = coalesce(tickets.parent_id, tickets.id) and actor_id is not null
    and (kind = 'reassigned' or (kind = 'status' and to_status in ('assigned', 'in_progress')))
  order by sequence limit 1)
where urgency = 'emergency' and closed_at is null;

update tickets set unacknowledged_since = created_at
where urgency = 'emergency' and closed_at is null and acknowledged_at is null
  and not exists (select from tickets parent where id = tickets.parent_id and urgency <> 'emergency');
