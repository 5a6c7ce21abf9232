-- A request with no row here was made in the app.
create table visit_sources (
  request_id uuid primary key,
  source text not null
);

-- A caller who rings again is the same guest.
create index users_visitors_by_phone on users (guest_phone) where is_guest and role = 'tenant';
