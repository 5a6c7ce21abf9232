create table schedules (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  owner_id uuid not null references users,
  property_id uuid not null references properties,
  category text not null,
  title text not null,
  first_day date not null,
  -- Null for a single job.
  every jsonb,
  assignee_id uuid references users,
  -- Null once it has ended.
  next_day date,
  is_paused boolean not null default false,
  created_at timestamptz(3) not null
);
create index schedules_in_order on schedules (owner_id, coalesce(next_day, '9999-12-31'), (-sequence));
create index schedules_by_property on schedules (property_id) where next_day is not null;
create index schedules_by_assignee on schedules (assignee_id) where assignee_id is not null;

create table schedule_turns (
  id uuid primary key default gen_random_uuid(),
  schedule_id uuid not null references schedules on delete cascade,
  day date not null,
  outcome text not null check (outcome in ('opened', 'skipped', 'last_still_open')),
  ticket_id uuid references tickets,
  unique (schedule_id, day),
  check ((outcome = 'opened') = (ticket_id is not null))
);

alter table tickets
  add column schedule_id uuid references schedules on delete set null,
  add column paid_directly text not null default 'nothing'
    check (paid_directly in ('nothing', 'parts', 'all'));

-- No payment was recorded before this, so work that is already done must not turn up as a debt.
update tickets set paid_directly = 'all' where parts_cost + labour_cost > 0;

-- What the job earns its assignee. A group's reports earn nothing, and nor does the owner.
alter table tickets add column earned bigint not null generated always as (
  case
    when status <> 'completed' or parent_id is not null or assignee_id = owner_id then 0
    when paid_directly = 'all' then 0
    when paid_directly = 'parts' then labour_cost
    else parts_cost + labour_cost
  end
) stored;
create index tickets_earning on tickets (owner_id, assignee_id, closed_at desc, number desc)
  where earned > 0;
create index tickets_by_schedule on tickets (schedule_id, closed_at) where schedule_id is not null;

create table work_payments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  owner_id uuid not null references users,
  assignee_id uuid not null references users,
  amount bigint not null check (amount > 0),
  reference text,
  paid_at timestamptz(3) not null,
  undone_at timestamptz(3)
);
create index work_payments_in_order on work_payments (owner_id, assignee_id, sequence);
create index work_payments_by_assignee on work_payments (assignee_id);

-- Triggers keep `earned`, so that a balance costs the same to read however many jobs made it.
create table work_balances (
  owner_id uuid not null references users,
  assignee_id uuid not null references users,
  earned bigint not null default 0,
  paid bigint not null default 0,
  primary key (owner_id, assignee_id)
);

create function add_new_earnings() returns trigger language plpgsql as $$
begin
  insert into work_balances (owner_id, assignee_id, earned)
  select owner_id, assignee_id, sum(earned) from added where earned > 0 group by 1, 2
  on conflict (owner_id, assignee_id) do update set earned = work_balances.earned + excluded.earned;
  return null;
end $$;

create trigger add_new_earnings after insert on tickets
referencing new table as added
for each statement execute function add_new_earnings();

-- A completed ticket never changes hands.
create function add_changed_earnings() returns trigger language plpgsql as $$
begin
  insert into work_balances (owner_id, assignee_id, earned)
  values (new.owner_id, new.assignee_id, new.earned - old.earned)
  on conflict (owner_id, assignee_id) do update set earned = work_balances.earned + excluded.earned;
  return null;
end $$;

create trigger add_changed_earnings after update on tickets
for each row when (old.earned <> new.earned)
execute function add_changed_earnings();

create table resident_shares (
  ticket_id uuid primary key references tickets,
  sequence bigint generated always as identity,
  owner_id uuid not null references users,
  -- The ticket that holds the cost: this one, or its group.
  job_id uuid not null references tickets,
  amount bigint not null check (amount > 0),
  reason text not null,
  charged_at timestamptz(3) not null,
  settled_at timestamptz(3)
);
create index resident_shares_by_job on resident_shares (job_id);
create index resident_shares_unsettled on resident_shares (owner_id, sequence) where settled_at is null;
