-- A note belongs to the request, so that it follows a visit that is moved.
create table visit_notes (
  request_id uuid not null,
  side text not null check (side in ('tenant', 'owner')),
  text text not null,
  author_id uuid not null references users,
  primary key (request_id, side)
);
create index visit_notes_by_author on visit_notes (author_id);

create table closed_follow_ups (
  tenant_id uuid not null references users,
  property_id uuid not null references properties,
  reason text,
  author_id uuid not null references users,
  closed_at timestamptz(3) not null,
  primary key (tenant_id, property_id)
);
create index closed_follow_ups_by_author on closed_follow_ups (author_id);
create index closed_follow_ups_by_property on closed_follow_ups (property_id);
