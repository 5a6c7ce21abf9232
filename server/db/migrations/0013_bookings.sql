alter table bookings
  add property_title text,
  add property_address text,
  add property_area text,
  add property_city text;

update bookings
set (property_title, property_address, property_area, property_city) = (title, address, area, city)
from properties where properties.id = property_id;

alter table bookings
  alter property_title set not null,
  alter property_address set not null,
  alter property_city set not null;

-- Whatever adds a booking, it keeps the title and address that the listing has at that moment.
create function copy_booked_place() returns trigger language plpgsql as $$
begin
  select title, address, area, city
  into new.property_title, new.property_address, new.property_area, new.property_city
  from properties where id = new.property_id;
  return new;
end $$;
create trigger bookings_copy_place before insert on bookings
  for each row execute function copy_booked_place();

-- Availability leaves out the reader's own hold, and still reads nothing but this index.
drop index bookings_live_by_property;
create index bookings_live_by_property on bookings (property_id, end_date)
  include (bed, start_date, hold_expires_at, tenant_id) where holds_bed;

alter table payments
  add convenience_fee bigint not null default 0,
  add awaited_payment_id text,
  add failed_payment_ids text[] not null default '{}',
  add refund_failure text,
  add refund_reference text;
