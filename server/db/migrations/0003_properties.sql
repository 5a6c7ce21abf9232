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
  listed boolean not null generated always as (status <> 'draft' and archived_at is null) stored
);
create index properties_by_owner on properties (owner_id, created_at, id);
create index properties_unverified on properties (created_at, id) where listed and not verified;

-- One index for each kind of place and each order, so that a page is read in order and then stops.
-- The trailing columns let the other filters skip rows without reading them.
create index properties_newest on properties (created_at, id, type, rent_monthly, lat, lng)
  where listed;
create index properties_newest_in_city
  on properties (city_key, created_at, id, type, rent_monthly, verified) where listed;
create index properties_newest_in_area
  on properties (area_key, created_at, id, city_key, type, rent_monthly, verified) where listed;
create index properties_newest_in_postal_code
  on properties (postal_code, created_at, id, type, rent_monthly, verified) where listed;
create index properties_cheapest on properties (rent_monthly, id, type, lat, lng) where listed;
create index properties_cheapest_in_city
  on properties (city_key, rent_monthly, id, type, verified) where listed;
create index properties_cheapest_in_area
  on properties (area_key, rent_monthly, id, city_key, type, verified) where listed;
create index properties_cheapest_in_postal_code
  on properties (postal_code, rent_monthly, id, type, verified) where listed;

-- Type and rent go together: in order of rent, a city's first mansion comes after all of its flats.
create index properties_newest_of_type
  on properties (type, created_at, id, rent_monthly, verified) where listed;
create index properties_newest_of_type_in_city
  on properties (city_key, type, created_at, id, rent_monthly, verified) where listed;
create index properties_cheapest_of_type on properties (type, rent_monthly, id, verified)
  where listed;
create index properties_cheapest_of_type_in_city
  on properties (city_key, type, rent_monthly, id, verified) where listed;

create index properties_by_amenity on properties using gin (amenity_keys) where listed;
create index properties_by_position on properties (lat, lng) where listed;
