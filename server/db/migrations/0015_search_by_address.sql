-- Adds shelves for a listing's state and for the words of its street address.

-- The SQL form of the contract's `readTyped`, for digits and invisible marks. A test holds the two together.
create function read_typed(typed text) returns text language sql immutable parallel safe
return translate(
  regexp_replace(typed, '[\u00ad\u034f\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]', '', 'g'),
  '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯੦੧੨੩੪੫੬੭੮੯૦૧૨૩૪૫૬૭૮૯୦୧୨୩୪୫୬୭୮୯௦௧௨௩௪௫௬௭௮௯౦౧౨౩౪౫౬౭౮౯೦೧೨೩೪೫೬೭೮೯൦൧൨൩൪൫൬൭൮൯',
  repeat('0123456789', 11));

-- Searches now read text that way, so the keys that they compare must too.
update properties
set city_key = read_typed(city_key), area_key = read_typed(area_key),
  amenity_keys = array(select read_typed(key) from unnest(amenity_keys) as key)
where concat(city_key, area_key, amenity_keys) <> read_typed(concat(city_key, area_key, amenity_keys));

-- Each run of PIN codes, by its first. Goa is two regions, since people search for either half.
create function postal_region_of(code text) returns text
language plpgsql immutable parallel safe as $$
declare
  runs constant text[] := '{
    {110001,delhi}, {121001,haryana}, {140001,punjab}, {140119,chandigarh}, {140123,punjab},
    {140125,chandigarh}, {140126,punjab}, {140133,chandigarh}, {140201,punjab}, {140603,chandigarh},
    {140604,punjab}, {160001,chandigarh}, {160055,punjab}, {160101,chandigarh}, {160103,punjab},
    {171001,himachalpradesh}, {180001,jammuandkashmir}, {194101,ladakh}, {201001,uttarpradesh},
    {244712,uttarakhand}, {244901,uttarpradesh}, {246001,uttarakhand}, {246701,uttarpradesh},
    {247656,uttarakhand}, {247662,uttarpradesh}, {247663,uttarakhand}, {247665,uttarpradesh},
    {247666,uttarakhand}, {247669,uttarpradesh}, {247670,uttarakhand}, {247771,uttarpradesh},
    {248001,uttarakhand}, {250001,uttarpradesh}, {262308,uttarakhand}, {262406,uttarpradesh},
    {262501,uttarakhand}, {262701,uttarpradesh}, {263001,uttarakhand}, {271001,uttarpradesh},
    {301001,rajasthan}, {360001,gujarat}, {362520,dadraandnagarhavelianddamananddiu},
    {362530,gujarat}, {362540,dadraandnagarhavelianddamananddiu}, {362550,gujarat},
    {362570,dadraandnagarhavelianddamananddiu}, {362610,gujarat},
    {396210,dadraandnagarhavelianddamananddiu}, {396230,gujarat}, {400001,maharashtra},
    {403001,northgoa}, {403601,southgoa}, {410101,maharashtra}, {450001,madhyapradesh},
    {490001,chhattisgarh}, {500001,telangana}, {505416,andhrapradesh}, {505425,telangana},
    {515001,andhrapradesh}, {560001,karnataka}, {600001,tamilnadu}, {605001,puducherry},
    {605103,tamilnadu}, {605104,puducherry}, {605108,tamilnadu}, {605110,puducherry},
    {605201,tamilnadu}, {605501,puducherry}, {605601,tamilnadu}, {607402,puducherry},
    {607801,tamilnadu}, {609601,puducherry}, {609608,tamilnadu}, {609609,puducherry},
    {609701,tamilnadu}, {670001,kerala}, {682551,lakshadweep}, {683101,kerala}, {700001,westbengal},
    {737101,sikkim}, {741101,westbengal}, {744101,andamanandnicobar}, {751001,odisha},
    {781001,assam}, {790001,arunachalpradesh}, {793001,meghalaya}, {795001,manipur},
    {796001,mizoram}, {797001,nagaland}, {799001,tripura}, {800001,bihar}, {813208,jharkhand},
    {813209,bihar}, {814101,jharkhand}, {814131,bihar}, {814133,jharkhand}, {821101,bihar},
    {822101,jharkhand}, {823001,bihar}, {825101,jharkhand}, {841101,bihar}, {860000,null}}';
begin
  return runs[width_bucket(code collate "C", array(select unnest(runs[:][1:1])))][2];
end $$;

-- The first eight telling words of an address, each alone and with the word that follows it. Words are
-- cut as the server's `wordsOf` cuts them, whatever the database's locale.
create function address_terms_of(address text) returns text[]
language plpgsql immutable parallel safe as $$
declare
  plain text := lower(regexp_replace(normalize(read_typed(address), nfkd), '[\u0300-\u036f]', '', 'g') collate "C");
  words text[];
  terms text[] := '{}';
  taken integer := 0;
begin
  plain := regexp_replace(plain, '[0-9]+(st|nd|rd|th)?(?![a-z])|[0-9]+|[,;()\n]', ' , ', 'g');
  plain := regexp_replace(plain, '[^a-z,\u0600-\u06ff\u0900-\u0963\u0970-\u0dff]+', ' ', 'g');
  plain := regexp_replace(' ' || plain || ' ', '(?<= [a-z]) (?=[a-z] )', '', 'g');
  words := array_replace(array_replace(string_to_array(trim(plain), ' '), 'rd', 'road'), 'ngr', 'nagar');
  for at in 1 .. coalesce(cardinality(words), 0) loop
    continue when length(words[at]) < 2 or words[at] = any('{road, street, lane, marg, avenue, highway,
      nagar, colony, vihar, enclave, cross, main, block, sector, phase, stage, floor, plot, tower, wing,
      building, layout, extension, flat, house, apartment, apartments, room, no, near, opp, opposite,
      behind, beside, next, off, to, of, the, and, at, in, on, st}');
    terms := terms || words[at] || (words[at] || ' ' || nullif(words[at + 1], ','));
    taken := taken + 1;
    exit when taken = 8;
  end loop;
  return array(select distinct term collate "C" from unnest(terms) as term where term is not null order by 1);
end $$;

create or replace function search_entries_of(listing properties) returns setof search_entries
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
    'pin ' || listing.postal_code,
    'region ' || postal_region_of(listing.postal_code)
  ] || array(
    select concat_ws(' ', 'cell', grid, floor(listing.lat * grid)::int, floor(listing.lng * grid)::int)
    from unnest('{32, 8, 2}'::int[]) as grid
  ) || array(
    select 'address ' || term || scope
    -- An area such as "Hiranandani Gardens, Powai" is part of the address too.
    from unnest(address_terms_of(concat_ws(',', substring(listing.area from '.*,.*|.* .* .*'), listing.address))) as term,
      unnest(array['', ' in ' || listing.city_key]) as scope
  )) as place
  where listing.listed and place is not null;
end;

-- Working out the entries now costs more, so an edit that cannot change them skips it.
drop trigger properties_reshelve on properties;
create trigger properties_reshelve after insert or delete on properties
  for each row execute function reshelve();
create trigger properties_reshelve_changed after update on properties for each row
  when (to_jsonb(old) - '{title, description, deposit, slot_start, slot_end, cover_photo_id}'::text[]
    <> to_jsonb(new) - '{title, description, deposit, slot_start, slot_end, cover_photo_id}'::text[])
  execute function reshelve();

-- Building the indexes afterwards is several times faster than keeping them up row by row.
drop index search_entries_newest, search_entries_cheapest;
truncate search_entries;
insert into search_entries select entry.* from properties, search_entries_of(properties) as entry;
create index search_entries_newest
  on search_entries (shelf, created_at, id, lat, lng, verified)
  include (is_let_by_night, beds_on_offer, amenity_bits, rent_monthly);
create index search_entries_cheapest
  on search_entries (shelf, rent_monthly, id, lat, lng, verified)
  include (is_let_by_night, beds_on_offer, amenity_bits, created_at);
analyze search_entries;
