-- Search reads shelves. A shelf holds one narrow entry for each listing of one type in one place, so
-- every kind of place shares two indexes, and one plan suits every search.

drop index properties_newest, properties_newest_in_city, properties_newest_in_area,
  properties_newest_in_postal_code, properties_newest_in_cell, properties_newest_of_type,
  properties_newest_of_type_in_city, properties_cheapest, properties_cheapest_in_city,
  properties_cheapest_in_area, properties_cheapest_in_postal_code, properties_cheapest_in_cell,
  properties_cheapest_of_type, properties_cheapest_of_type_in_city;
drop statistics properties_area_and_city;
alter table properties drop amenity_bits, drop cell, drop lat_in_cell, drop lng_in_cell;

-- Each of these 16 amenities has a bit of its own. Any other has two of the next 47, by its hash.
create or replace function amenity_bits_of(keys text[]) returns bigint
language plpgsql immutable parallel safe as $$
begin
  return (
    select coalesce(bit_or(1::bigint << coalesce(
      array_position('{wifi, furnished, parking, ac, hotwater, powerbackup, lift, security, balcony,
        housekeeping, meals, laundry, petsallowed, gym, garden, pool}', key) - 1,
      16 + get_byte(decode(md5(key), 'hex'), byte) % 47)), 0)
    from unnest(keys) as key, (values (0), (1)) as bytes (byte));
end $$;

-- A number, which an index compares several times faster than text.
create function shelf_of(place text, type text) returns bigint language sql immutable parallel safe
return ('x' || left(md5(type || ' ' || place), 16))::bit(64)::bigint;

-- Vacuumed often, since an index can answer alone only for the pages that a vacuum has seen.
create table search_entries (
  shelf bigint not null,
  id uuid not null,
  created_at timestamptz(3) not null,
  rent_monthly bigint not null,
  lat double precision not null,
  lng double precision not null,
  amenity_bits bigint not null,
  beds_on_offer integer not null,
  is_let_by_night boolean not null,
  verified boolean not null
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

create function search_entries_of(listing properties) returns setof search_entries
language sql immutable parallel safe
begin atomic
  select shelf_of(place, listing.type), listing.id, listing.created_at, listing.rent_monthly,
    listing.lat, listing.lng, amenity_bits,
    case when listing.status <> 'available' then 0
      when listing.type = 'pg' then listing.bedrooms else 1 end,
    listing.type = 'mansion' and listing.nightly_rate is not null, listing.verified
  from amenity_bits_of(listing.amenity_keys) as amenity_bits, unnest(array[
    'anywhere',
    'name ' || listing.city_key,
    'name ' || nullif(listing.area_key, listing.city_key),
    'area ' || listing.area_key || ' in ' || listing.city_key,
    'pin ' || listing.postal_code
  ] || array(
    select concat_ws(' ', 'cell', grid, floor(listing.lat * grid)::int, floor(listing.lng * grid)::int)
    from unnest('{32, 8, 2}'::int[]) as grid
  )) as place
  where listing.listed and place is not null;
end;

insert into search_entries select entry.* from properties, search_entries_of(properties) as entry;

-- Both hold the whole entry, so a search reads nothing else until it has its page.
create index search_entries_newest
  on search_entries (shelf, created_at, id, lat, lng, verified)
  include (is_let_by_night, beds_on_offer, amenity_bits, rent_monthly);
create index search_entries_cheapest
  on search_entries (shelf, rent_monthly, id, lat, lng, verified)
  include (is_let_by_night, beds_on_offer, amenity_bits, created_at);

create function reshelve() returns trigger language plpgsql as $$
declare
  before search_entries[] := array(select entry from search_entries_of(old) as entry);
  after search_entries[] := array(select entry from search_entries_of(new) as entry);
  stale search_entries;
begin
  if before = after then return null; end if;
  foreach stale in array before loop
    delete from search_entries where (shelf, created_at, rent_monthly, id)
      = (stale.shelf, stale.created_at, stale.rent_monthly, stale.id);
  end loop;
  insert into search_entries select * from unnest(after);
  return null;
end $$;

create trigger properties_reshelve after insert or update or delete on properties
  for each row execute function reshelve();
