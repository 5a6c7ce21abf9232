/** The contract's `managesProperty` in SQL, from `from` on. `table` has an owner_id and a property_id. */
export const fromManagers = (table: 'tickets' | 'bookings' | 'visits'): string =>
  `from users where owner_id = ${table}.owner_id
  and (manages = '"all"' or manages @> to_jsonb(${table}.property_id::text)) order by name, id`
