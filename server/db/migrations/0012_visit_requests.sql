alter table visits add column request_id uuid;

create table visit_reviews (
  visit_id uuid primary key references visits on delete cascade,
  booking_id uuid references bookings on delete cascade
);

-- A visit whose move was agreed only after its time was moved, unless its visitor gave a verdict.
update visits old
set status = 'cancelled', ending = 'moved', reason = 'Moved to another time.',
  history = old.history || jsonb_build_object(
    'kind', 'moved', 'by', null,
    'at', to_char(timezone('UTC', move.confirmed_at), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
from visits move
where move.tenant_id = old.tenant_id and move.calendar_uid = old.calendar_uid
  and move.sequence > old.sequence and move.confirmed_at is not null
  and old.status in ('confirmed', 'done')
  and not old.history @> '[{"kind": "interested"}]'
  and not old.history @> '[{"kind": "not_interested"}]';

-- A refused move, with its offers, ends with the visit that it would have moved.
update visits move
set other_times = '{}', listed_until = least(move.listed_until, visit.live_until)
from visits visit
where visit.id = move.replaces_id and visit.confirmed_at is not null
  and visit.ending in ('owner_cancelled', 'tenant_cancelled') and move.confirmed_at is null
  and move.status in ('declined', 'cancelled') and move.live_until <= visit.live_until;

-- A home that has been let asks for no new time.
update visits set other_times = '{}', listed_until = live_until
where ending in ('declined', 'owner_cancelled') and reason ~* '\mIt has been let\M';

-- Nor does a paused one.
update visits set other_times = '{}', listed_until = live_until
from properties
where properties.id = visits.property_id and properties.status <> 'available'
  and visits.ending is not null and visits.listed_until > visits.live_until;

-- Asking again within 14 days of a visit that fell through continues its request.
with first_visits as (
  select id, tenant_id, property_id, sequence, coalesce((
    select earlier.live_until > visit.created_at - interval '14 days' and (
      earlier.status = 'pending' or earlier.ending in ('slot_lost', 'tenant_busy', 'expired')
      or (earlier.ending in ('declined', 'owner_cancelled')
        and coalesce(earlier.reason, '') !~* '\mIt has been let\M'))
    from visits earlier
    where earlier.tenant_id = visit.tenant_id and earlier.property_id = visit.property_id
      and earlier.sequence < visit.sequence
    order by earlier.live_until desc, earlier.sequence desc limit 1), false) as continues
  from visits visit where id = calendar_uid
), numbered as (
  select *, count(*) filter (where not continues)
    over (partition by tenant_id, property_id order by sequence) as request
  from first_visits
), requests as (
  select id, first_value(id)
    over (partition by tenant_id, property_id, request order by sequence) as request_id
  from numbered
)
update visits set request_id = requests.request_id
from requests where requests.id = visits.calendar_uid;

update visits set request_id = calendar_uid where request_id is null;
alter table visits alter column request_id set not null;

insert into visit_reviews (visit_id)
select visits.id from visits join properties on properties.id = visits.property_id
where visits.status = 'confirmed' and properties.status <> 'available';

-- Requests at a paused listing, and requests and offers for a closed time, are settled by a job.
insert into jobs (kind, payload, run_at)
select 'visits.settle-requests', jsonb_build_object('ownerId', owner_id), min(created_at)
from visits where status = 'pending' or other_times <> '{}'
group by owner_id;
