-- Two bits for each amenity, by its hash. A listing whose bits lack any of them lacks that amenity.
create function amenity_bits_of(keys text[]) returns bigint language sql immutable parallel safe
return (
  select coalesce(bit_or(1::bigint << (get_byte(decode(md5(key), 'hex'), byte) % 63)), 0)
  from unnest(keys) as key, (values (0), (1)) as bytes (byte)
);

create table properties (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  title text not null,
  type text not null check (type in ('pg', 'flat', 'house', 'mansion')),
  description text not null,
  address text not null,
  area text,
  city text not null,
  postal_code text not null,
  lat double precision not null,
  lng double precision not null,
  rent_monthly bigint not null,
  nightly_rate bigint,
  deposit bigint not null,
  amenities text[] not null,
  bedrooms integer not null,
  status text not null check (status in ('draft', 'available', 'unavailable')),
  verified boolean not null default false,
  slot_start text not null default '09:00',
  slot_end text not null default '20:00',
  cover_photo_id uuid,
  created_at timestamptz(3) not null,
  archived_at timestamptz(3),
  city_key text not null,
  area_key text,
  amenity_keys text[] not null,
  amenity_bits bigint not null generated always as (amenity_bits_of(amenity_keys)) stored,
  listed boolean not null generated always as (status <> 'draft' and archived_at is null) stored,
  -- A grid of half degrees. Unlike lat and lng, the place within a cell is close to independent of
  -- the cell, so the planner's estimates hold and it reads a cell in order.
  cell integer not null generated always as (floor(lat * 2) * 1000 + floor(lng * 2)) stored,
  lat_in_cell double precision not null generated always as (lat * 2 - floor(lat * 2)) stored,
  lng_in_cell double precision not null generated always as (lng * 2 - floor(lng * 2)) stored
);
create index properties_by_owner on properties (owner_id, created_at, id);
create index properties_unverified on properties (created_at, id) where listed and not verified;

-- One index for each kind of place and each order, so that a page is read in order and then stops.
-- The trailing columns let the other filters skip rows without reading them.
create index properties_newest
  on properties (created_at, id, type, rent_monthly, verified, lat, lng)
  include (amenity_bits) where listed;
create index properties_newest_in_city
  on properties (city_key, created_at, id, type, rent_monthly, verified, lat, lng)
  include (amenity_bits) where listed;
create index properties_newest_in_area
  on properties (area_key, created_at, id, city_key, type, rent_monthly, verified)
  include (amenity_bits) where listed;
create index properties_newest_in_postal_code
  on properties (postal_code, created_at, id, type, rent_monthly, verified)
  include (amenity_bits) where listed;
create index properties_newest_in_cell
  on properties (cell, created_at, id, lat_in_cell, lng_in_cell, type, rent_monthly, verified)
  include (amenity_bits, title, lat, lng) where listed;
create index properties_cheapest
  on properties (rent_monthly, id, type, verified)
  include (amenity_bits, created_at) where listed;
create index properties_cheapest_in_city
  on properties (city_key, rent_monthly, id, type, verified)
  include (amenity_bits, created_at) where listed;
create index properties_cheapest_in_area
  on properties (area_key, rent_monthly, id, city_key, type, verified)
  include (amenity_bits, created_at) where listed;
create index properties_cheapest_in_postal_code
  on properties (postal_code, rent_monthly, id, type, verified)
  include (amenity_bits, created_at) where listed;
create index properties_cheapest_in_cell
  on properties (cell, rent_monthly, id, lat_in_cell, lng_in_cell, type, verified)
  include (amenity_bits, created_at, title, lat, lng) where listed;

-- Type and rent go together: in order of rent, a city's first mansion comes after all of its flats.
create index properties_newest_of_type
  on properties (type, created_at, id, rent_monthly, verified)
  include (amenity_bits) where listed;
create index properties_newest_of_type_in_city
  on properties (city_key, type, created_at, id, rent_monthly, verified)
  include (amenity_bits) where listed;
create index properties_cheapest_of_type
  on properties (type, rent_monthly, id, verified)
  include (amenity_bits, created_at) where listed;
create index properties_cheapest_of_type_in_city
  on properties (city_key, type, rent_monthly, id, verified)
  include (amenity_bits, created_at) where listed;

-- An area all but names its city. Taken as independent, the two would seem to match almost nothing.
create statistics properties_area_and_city (dependencies, mcv) on area_key, city_key from properties;
