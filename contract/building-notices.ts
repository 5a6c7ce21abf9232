import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { day, done, id, idParams, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { addDays } from './time'

export const MAX_NOTICE_LENGTH = 500
export const MAX_NOTICE_DAYS = 365
export const MAX_NOTICE_BUILDINGS = 500
/** At one building. */
export const MAX_RUNNING_NOTICES = 20

export const latestLastDay = (today: string): string => addDays(today, MAX_NOTICE_DAYS)

export function lastDayProblem(until: string, today: string): string | null {
  if (until < today) return 'This day has already passed'
  return until > latestLastDay(today) ? 'Pick a day within the next year' : null
}

export const newBuildingNotice = z.object({
  propertyIds: z
    .array(id, 'Choose a building')
    .min(1, 'Choose a building')
    .max(MAX_NOTICE_BUILDINGS, `Choose at most ${MAX_NOTICE_BUILDINGS} buildings`)
    .transform((ids) => [...new Set(ids)]),
  text: text('the notice', { max: MAX_NOTICE_LENGTH }),
  /** The last day on which it shows, in India. */
  until: z.string('Pick the last day').min(1, 'Pick the last day').pipe(day)
})
export type NewBuildingNotice = z.output<typeof newBuildingNotice>
export type TypedBuildingNotice = z.input<typeof newBuildingNotice>

/** What one building's residents read. */
export const postedNotice = z.object({
  id: z.string(),
  text: z.string(),
  until: z.string(),
  createdAt: z.date(),
  /** When its text was last changed. */
  editedAt: z.date().nullable()
})
export type PostedNotice = Received<typeof postedNotice>

export const buildingNotice = postedNotice.extend({
  ownerId: z.string(),
  /** Only the buildings where the reader lives, or that they run. */
  propertyIds: z.array(z.string()),
  properties: z.array(z.object({ id: z.string(), title: z.string() })),
  /** Who wrote its text. Null for a resident. */
  author: z.object({ id: z.string(), name: z.string() }).nullable(),
  /** False for a resident, and for a manager of only some of its buildings. */
  canEdit: z.boolean()
})
export type BuildingNotice = Received<typeof buildingNotice>

const savedNotice = buildingNotice.extend({
  /** How many residents this call notified. */
  notified: z.number()
})

export const listBuildingNotices = endpoint({
  method: 'GET',
  path: '/notices',
  summary: 'List the running notices where you live, or at the properties that you run',
  access: ['tenant', 'manageResidents'],
  query: pageQuery.extend({ propertyId: id.optional() }),
  response: pageOf(buildingNotice)
})

export const getBuildingNotice = endpoint({
  method: 'GET',
  path: '/notices/:id',
  summary: 'Read one notice, running or over',
  access: ['manageResidents'],
  params: idParams,
  response: buildingNotice
})

export const postBuildingNotice = endpoint({
  method: 'POST',
  path: '/notices',
  summary: 'Post a notice to chosen buildings, and notify their residents',
  access: ['manageResidents'],
  creates: true,
  body: newBuildingNotice,
  response: savedNotice
})

export const editBuildingNotice = endpoint({
  method: 'PATCH',
  path: '/notices/:id',
  summary: 'Change a notice; a new text notifies its residents again',
  access: ['manageResidents'],
  params: idParams,
  body: newBuildingNotice.partial(),
  response: savedNotice
})

export const withdrawBuildingNotice = endpoint({
  method: 'DELETE',
  path: '/notices/:id',
  summary: 'Withdraw a notice from the buildings that you run, with its notifications',
  access: ['manageResidents'],
  params: idParams,
  response: done
})
