alter table visits
  add column host_id uuid references users,
  add column host_changes integer not null default 0,
  add column double_booked boolean not null default false,
  drop constraint visits_one_at_a_time_for_owner;

update visits set host_id = owner_id;

alter table visits
  alter column host_id set not null,
  add constraint visits_one_at_a_time_for_host exclude using gist (
    host_id with =,
    tsrange(timezone('UTC', slot_start), timezone('UTC', slot_start) + interval '30 minutes') with &&
  ) where (status = 'confirmed' and not double_booked);

-- A manager's lists are read one property at a time.
create index visits_by_property_time on visits (property_id, slot_start, id);

-- Erasure finds what a manager wrote, whoever employed them.
create index visits_by_manager on visits using gin (history jsonb_path_ops)
  where history @? '$[*].managerId';

-- Null is the owner.
alter table visit_settings add column host_id uuid references users;
create index visit_settings_by_host on visit_settings (host_id) where host_id is not null;

alter table owner_availability rename to host_availability;
alter table host_availability rename column owner_id to host_id;
