-- The team logged it for a resident, who is `booking_id`. It has no `tenant_id` until they join.
alter table tickets
  add column is_logged boolean not null default false,
  add check (not is_logged or (booking_id is not null and title is null));

-- The contract's `roomKey`: "Room No. 204", "room-204" and "204" are one room.
create function room_key(room text) returns text
language sql immutable strict parallel safe
return regexp_replace(
  regexp_replace(
    trim(lower(read_typed(room))),
    '^(room|rm)(?![a-z])[\s.]*(no(?![a-z])|number)?', ''),
  '[\s.,#:/-]', '', 'g');

create index tickets_of_resident on tickets (booking_id, inbox_order, number, id)
  where booking_id is not null;
create index tickets_of_room on tickets (property_id, room_key(room), inbox_order, number, id)
  where room is not null;
create index tickets_logged on tickets (owner_id) where is_logged;
