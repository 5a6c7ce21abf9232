create index tickets_not_closed_in_time on tickets (owner_id, due_at)
  where parent_id is null and (closed_at is null or closed_at > due_at);
