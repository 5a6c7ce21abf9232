import { z } from 'zod'

import { personName } from './accounts'
import { phone } from './contacts'
import { endpoint } from './endpoint'
import { day, idParams, optionalText } from './fields'
import { replacesInvitation, sentInvitation } from './invitations'
import { addMonths } from './time'

export const MAX_WAITING_RESIDENTS = 1000
const MAX_YEARS_PAST = 20
const MAX_YEARS_AHEAD = 5

export const newResident = z.object({
  propertyId: z.guid('Choose the property').toLowerCase(),
  phone,
  name: personName,
  room: optionalText(40),
  startDate: day,
  /** The last day included. */
  endDate: day,
  replace: replacesInvitation
})

interface StayProblem {
  field: 'startDate' | 'endDate'
  message: string
}

/** What is wrong with these dates for someone who lives there already or moves in soon. */
export function stayProblem(
  { startDate, endDate }: Record<StayProblem['field'], string>,
  today: string
): StayProblem | null {
  if (startDate < addMonths(today, -12 * MAX_YEARS_PAST)) {
    return { field: 'startDate', message: `Pick a day within the last ${MAX_YEARS_PAST} years` }
  }
  if (endDate < startDate) return { field: 'endDate', message: 'This is before they moved in' }
  if (endDate < today) return { field: 'endDate', message: 'This day has already passed' }
  if (endDate > addMonths(today, 12 * MAX_YEARS_AHEAD)) {
    return { field: 'endDate', message: `Pick a day within the next ${MAX_YEARS_AHEAD} years` }
  }
  return null
}

export const inviteResident = endpoint({
  method: 'POST',
  path: '/residents',
  summary: 'Invite someone who already lives in your property; accepting makes their booking',
  access: ['owner'],
  creates: true,
  body: newResident,
  response: sentInvitation
})

export const endStay = endpoint({
  method: 'POST',
  path: '/residents/:id/end',
  summary: 'End a resident’s booking, named by its id, at once or after `lastDay`',
  access: ['owner'],
  params: idParams,
  body: z.object({ lastDay: day.optional() }),
  response: z.object({
    id: z.string(),
    status: z.string(),
    startDate: z.string(),
    endDate: z.string()
  })
})
