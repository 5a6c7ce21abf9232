import { sql, type SQL } from 'drizzle-orm'

import type { EmergencyContact, TicketContact } from '@/contract/tickets/records'

import { fromManagers } from '../../db/conditions/managers'

// Subqueries, so that reading a ticket brings its people. `table` has an owner_id and a property_id.

type Table = 'tickets' | 'bookings'

const CONTACT = `json_build_object('id', id, 'name', name, 'phone', coalesce(phone, guest_phone))`

const raw = <Value>(text: string): SQL<Value> => sql<Value>`${sql.raw(text)}`

export const managerIds = raw<string[]>(`array(select id ${fromManagers('tickets')})`)

export const managersOf = (table: Table): SQL<TicketContact[]> =>
  raw(`to_json(array(select ${CONTACT} ${fromManagers(table)}))`)

/** `column` is written with its table, as in `tickets.tenant_id`. */
export const contactOf = <Contact extends TicketContact | null>(column: string): SQL<Contact> =>
  raw(`(select ${CONTACT} from users where id = ${column})`)

export const nameOf = (column: string): SQL<string | null> =>
  raw(`case when ${column} is not null then (select name from users where id = ${column}) end`)

/** A ticket's resident: their account, or until they join what the team typed. */
const ofResident = (ofAccount: string, asTyped: string): string => `case
  when tickets.tenant_id is not null then (select ${ofAccount} from users where id = tickets.tenant_id)
  when tickets.is_logged then (select ${asTyped} from residents where id = tickets.booking_id) end`

export const residentName = raw<string | null>(ofResident('name', 'name'))

/** A number whose holder has said that they do not live there is nobody to call. */
export const residentContact = raw<TicketContact | null>(
  ofResident(
    CONTACT,
    `json_build_object('id', id, 'name', name, 'phone', case when declined_at is null then phone end)`
  )
)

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
