import { sql, type SQL } from 'drizzle-orm'

import type { EmergencyContact, TicketContact } from '@/contract/tickets/records'

// Subqueries, so that reading a ticket brings its people. `table` has an owner_id and a property_id.

type Table = 'tickets' | 'bookings'

/** The contract's `managesProperty` in SQL. */
const fromManagers = (table: Table): string => `from users where owner_id = ${table}.owner_id
  and (manages = '"all"' or manages @> to_jsonb(${table}.property_id::text)) order by name, id`

const CONTACT = `json_build_object('id', id, 'name', name, 'phone', phone)`

const raw = <Value>(text: string): SQL<Value> => sql<Value>`${sql.raw(text)}`

export const managerIds = raw<string[]>(`array(select id ${fromManagers('tickets')})`)

export const managersOf = (table: Table): SQL<TicketContact[]> =>
  raw(`to_json(array(select ${CONTACT} ${fromManagers(table)}))`)

/** `column` is written with its table, as in `tickets.tenant_id`. */
export const contactOf = <Contact extends TicketContact | null>(column: string): SQL<Contact> =>
  raw(`(select ${CONTACT} from users where id = ${column})`)

export const nameOf = (column: string): SQL<string | null> =>
  raw(`case when ${column} is not null then (select name from users where id = ${column}) end`)

export const toEmergencyContacts = ({
  owner,
  managers
}: {
  owner: TicketContact
  managers: TicketContact[]
}): EmergencyContact[] =>
  [...managers, owner].flatMap(({ id, name, phone }) =>
    phone ? { name, phone, isOwner: id === owner.id } : []
  )
