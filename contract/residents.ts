import { z } from 'zod'

import { personName } from './accounts'
import { bookingSources, bookingStatuses, type BookedDates } from './bookings/rules'
import { phone } from './contacts'
import { endpoint, type Received } from './endpoint'
import { day, done, flag, id, idParams, optionalText } from './fields'
import { replacesInvitation, sentInvitation } from './invitations'
import { pageOf, pageQuery } from './paging'
import { addMonths } from './time'

export const MAX_WAITING_RESIDENTS = 5000
export const MAX_ROOM_LENGTH = 40
const MAX_YEARS_PAST = 20
const MAX_YEARS_AHEAD = 5

export const resident = z.object({
  /** Also the id of their booking and of their invitation. */
  id: z.string(),
  propertyId: z.string(),
  propertyTitle: z.string(),
  /** As the team typed it, or the account's own for someone who booked in the app. */
  name: z.string(),
  /** As the team typed it until they join, and then their account's. Null if erased or moved. */
  phone: z.string().nullable(),
  room: z.string().nullable(),
  startDate: z.string(),
  /** The last day included, or null for a stay with none. */
  endDate: z.string().nullable(),
  accepted: z.boolean(),
  /** The number's holder said that they do not live there. The bed stays taken. */
  declined: z.boolean(),
  /** Only the room of an `app` booking can be changed. */
  source: z.enum(bookingSources),
  status: z.enum(bookingStatuses),
  /** False once the stay is over, and for an old invitation that found no bed free. */
  hasBed: z.boolean()
})
export type Resident = Received<typeof resident>

export const newResident = z.object({
  propertyId: z.guid('Choose the property').toLowerCase(),
  phone,
  name: personName,
  room: optionalText(MAX_ROOM_LENGTH),
  /** Today when left out. */
  startDate: day.optional(),
  /** The last day included. Left out or null, the stay has none. */
  endDate: day.nullish(),
  replace: replacesInvitation
})

export const residentChanges = newResident
  .pick({ name: true, phone: true, room: true, startDate: true, endDate: true })
  .partial()
export type ResidentChanges = z.output<typeof residentChanges>

interface StayProblem {
  field: keyof BookedDates
  message: string
}

/** What is wrong with these dates for someone who lives there already or moves in soon. */
export function stayProblem(
  { startDate, endDate }: BookedDates,
  today: string
): StayProblem | null {
  const latest = addMonths(today, 12 * MAX_YEARS_AHEAD)
  const tooFar = `Pick a day within the next ${MAX_YEARS_AHEAD} years`
  if (startDate < addMonths(today, -12 * MAX_YEARS_PAST)) {
    return { field: 'startDate', message: `Pick a day within the last ${MAX_YEARS_PAST} years` }
  }
  if (!endDate) return startDate > latest ? { field: 'startDate', message: tooFar } : null
  if (endDate < startDate) return { field: 'endDate', message: 'This is before they moved in' }
  if (endDate < today) return { field: 'endDate', message: 'This day has already passed' }
  return endDate > latest ? { field: 'endDate', message: tooFar } : null
}

const access = ['manageResidents'] as const

export const listResidents = endpoint({
  method: 'GET',
  path: '/residents',
  summary: 'List those who live in your properties or are about to, by property and then room',
  access,
  query: pageQuery.extend({
    propertyId: id.optional(),
    /** Every word must be part of the name, the room or the phone number. */
    q: optionalText(100),
    accepted: flag.optional(),
    hasBed: flag.optional()
  }),
  response: pageOf(resident).extend({
    /** On the first page. Of all filters, only `propertyId` narrows them. */
    counts: z.object({ all: z.number(), notJoined: z.number(), withoutBed: z.number() }).optional()
  })
})
export type ResidentsQuery = z.output<typeof listResidents.query>

export const getResident = endpoint({
  method: 'GET',
  path: '/residents/:id',
  summary: 'Read a resident, also after their stay has ended',
  access,
  params: idParams,
  response: resident
})

export const inviteResident = endpoint({
  method: 'POST',
  path: '/residents',
  summary: 'Enter a resident, who takes a bed at once and is invited to accept',
  access,
  creates: true,
  body: newResident,
  response: sentInvitation.extend(resident.omit({ phone: true }).shape)
})

export const editResident = endpoint({
  method: 'PATCH',
  path: '/residents/:id',
  summary: 'Change a resident’s room or dates, or their name or number until they have joined',
  access,
  params: idParams,
  body: residentChanges,
  response: resident
})

export const endStay = endpoint({
  method: 'POST',
  path: '/residents/:id/end',
  summary: 'End a resident’s stay, at once or after `lastDay`',
  access,
  params: idParams,
  body: z.object({ lastDay: day.optional() }),
  response: resident
})

export const disownStay = endpoint({
  method: 'POST',
  path: '/me/stays/:id/disown',
  summary: 'Say that you do not live at a stay that you accepted, which unlinks you from it',
  access: ['tenant'],
  params: idParams,
  response: done
})
