alter table users
  add column is_guest boolean not null default false,
  add column guest_phone text,
  add constraint users_guests_cannot_sign_in check (not is_guest or (phone is null and email is null));

alter table links
  add column person_id uuid references users,
  add column read_only_until timestamptz(3);
create index links_by_person on links (person_id) where person_id is not null;
create index links_by_end on links (read_only_until) where read_only_until is not null;
