-- Plainer names. No entry changes.
alter table search_entries rename shelf to search_bucket;
alter function shelf_of rename to search_bucket_of;
alter function reshelve rename to update_search_entries;
alter trigger properties_reshelve on properties rename to properties_search_entries;
alter trigger properties_reshelve_changed on properties rename to properties_search_entries_changed;

create or replace function update_search_entries() returns trigger language plpgsql as $$
declare
  before search_entries[] := array(select entry from search_entries_of(old) as entry);
  after search_entries[] := array(select entry from search_entries_of(new) as entry);
  stale search_entries;
begin
  if before = after then return null; end if;
  foreach stale in array before loop
    delete from search_entries where (search_bucket, created_at, rent_monthly, id)
      = (stale.search_bucket, stale.created_at, stale.rent_monthly, stale.id);
  end loop;
  insert into search_entries select * from unnest(after);
  return null;
end $$;
