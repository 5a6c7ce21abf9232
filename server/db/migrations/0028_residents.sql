-- A resident is a booking from the moment that the team enters them, with a tenant once they accept.
alter table bookings
  alter tenant_id drop not null,
  add constraint bookings_paid_by_tenant check (tenant_id is not null or source = 'resident');

create table residents (
  id uuid primary key references bookings,
  name text not null,
  phone text,
  first_phone text,
  declined_at timestamptz(3)
);
create index residents_by_phone on residents (phone);
create index residents_by_first_phone on residents (first_phone);

-- Sorts rooms as people do: 2, 10, 101, A-2, "a 10", and then those with no room.
create function room_order(room text) returns text language sql immutable parallel safe
return coalesce('0' || regexp_replace(regexp_replace(regexp_replace(
  regexp_replace(lower(read_typed(room)), '^(room|flat)\s*(no\M)?', ''),
  '([0-9]+)', '00000000\1', 'g'), '0*([0-9]{8,})', '\1', 'g'), '[-\s_./#]+', '', 'g'), '1');

-- Waiting invitations take beds, oldest first. One that finds none stays as a failed booking, which
-- the resident list shows as having no bed.
delete from invitations where kind = 'resident' and (
  expires_at <= now() or end_date < timezone('Asia/Kolkata', now())::date
  or exists (select from properties where id = property_id and archived_at is not null)
  or exists (
    select from bookings join users on users.id = tenant_id
    where users.phone = invitations.phone and bookings.property_id = invitations.property_id
      and holds_bed and hold_expires_at is null
      and bookings.start_date <= invitations.start_date and bookings.end_date >= invitations.end_date));

do $$
declare
  today date := timezone('Asia/Kolkata', now())::date;
  waiting record;
  free_bed integer;
begin
  -- Lapsed holds and ended stays count in the overlap constraint until this is stored.
  update bookings
  set holds_bed = false, hold_expires_at = null,
    status = case when status in ('confirmed', 'active') then 'completed' else 'failed' end
  where holds_bed and (end_date < today or hold_expires_at <= now())
    and property_id in (select property_id from invitations);

  for waiting in
    select invitations.*, case type when 'pg' then bedrooms else 1 end as beds
    from invitations join properties on properties.id = property_id order by sequence
  loop
    select min(bed) into free_bed from (
      select generate_series(1, waiting.beds) as bed
      except
      select bed from bookings where property_id = waiting.property_id and holds_bed
        and start_date <= waiting.end_date and end_date >= waiting.start_date) as free;

    insert into bookings (id, property_id, owner_id, start_date, end_date, unit, quantity, rent,
      deposit, total, status, source, room, bed, holds_bed, created_at)
    values (waiting.id, waiting.property_id, waiting.owner_id, waiting.start_date, waiting.end_date,
      'month', greatest(1, round((waiting.end_date - waiting.start_date + 1) / 30.4375)), 0, 0, 0,
      case when free_bed is null then 'failed' when waiting.start_date <= today then 'active'
        else 'confirmed' end,
      'resident', waiting.room, coalesce(free_bed, 0), free_bed is not null, waiting.created_at);
  end loop;
end $$;

insert into residents (id, name, phone, first_phone)
select id, name, phone, phone from invitations where kind = 'resident';

update invitations
set expires_at = greatest(expires_at, timezone('Asia/Kolkata', (end_date + 1)::timestamp))
where kind = 'resident';

create index bookings_without_bed on bookings (property_id, end_date)
  where status = 'failed' and source = 'resident';
