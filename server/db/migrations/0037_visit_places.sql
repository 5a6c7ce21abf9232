alter table visit_settings
  add column visitors_per_slot integer not null default 1 check (visitors_per_slot between 1 and 10),
  add column offers_video_call boolean not null default false;

alter table visits
  add column is_video boolean not null default false,
  add column seat integer not null default 1 check (seat between 1 and 10),
  drop constraint visits_one_at_a_time_for_host;

-- A host's visits may overlap only as one group: in person, at one listing, from the same moment.
alter table visits add constraint visits_one_at_a_time_for_host exclude using gist (
  host_id with =,
  tsrange(timezone('UTC', slot_start), timezone('UTC', slot_start) + interval '30 minutes') with &&,
  (case when is_video then id else property_id end::text
    || extract(epoch from timezone('UTC', slot_start))::text) with <>
) where (status = 'confirmed' and not double_booked);

create unique index visits_one_to_a_seat on visits (property_id, slot_start, seat)
  where status = 'confirmed';
