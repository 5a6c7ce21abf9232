create table tradespeople (
  user_id uuid primary key references users,
  owner_id uuid not null references users,
  trades text[] not null,
  removed_at timestamptz(3)
);
create index tradespeople_by_owner on tradespeople (owner_id, removed_at);

alter table tickets
  add column job_state text check (job_state in ('assigned', 'opened', 'accepted', 'turned_down')),
  add column shares_resident_number boolean not null default false;

create index tickets_turned_down on tickets (owner_id, inbox_order, number)
  where job_state = 'turned_down' and closed_at is null;
create index tickets_rated on tickets (assignee_id, owner_id, completed_at) where rating is not null;
