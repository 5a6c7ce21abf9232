-- A quote and its answer are private entries of the timeline. The ticket holds what its rules need.
alter table tickets
  add column quote_count integer not null default 0,
  add column waiting_quote_id uuid,
  add column approved_amount bigint,
  add column wait_behind_quote jsonb,
  add column is_repair_agreed boolean not null default false,
  add column offered_times jsonb,
  add check (waiting_quote_id is null or closed_at is null);

create index tickets_with_waiting_quote on tickets (owner_id) where waiting_quote_id is not null;

create table quote_limits (
  owner_id uuid primary key references users,
  automatic_limit bigint check (automatic_limit >= 0),
  manager_limit bigint check (manager_limit >= 0)
);

-- Repair times that were set before there were reminders. The job passes over any that has gone by.
insert into jobs (kind, key, payload, run_at)
select 'tickets.remind-of-repair', id::text, jsonb_build_object('id', id), repair_at - interval '1 hour'
from tickets where repair_at is not null and closed_at is null;
