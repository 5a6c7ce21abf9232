/** SQL that adds notes "Note 1" to "Note <count>" by the tenant, or else the owner, to a ticket. */
export const manyNotes = ({ id }, count, { privateEvery = count + 1 } = {}) => `
  insert into ticket_events (ticket_id, actor_id, kind, from_status, to_status, note, private, details, at)
  select id, case when n % ${privateEvery} = 0 then owner_id else coalesce(tenant_id, owner_id) end,
    'note', status, status, 'Note ' || n, n % ${privateEvery} = 0, '{}', created_at
  from tickets, generate_series(1, ${count}) n where id = '${id}' order by n`

/** Every entry from `cursor` back to the first, oldest first. */
export async function earlierEntries(person, { id }, cursor, query = 'limit=100') {
  const entries = []
  while (cursor) {
    const page = await person.get(`/tickets/${id}/timeline?${query}&cursor=${cursor}`)
    entries.push(...page.items)
    cursor = page.nextCursor
  }
  return entries.reverse()
}
