import { z } from 'zod'

import { endpoint } from '../endpoint'
import { count, day } from '../fields'

export const visitorKinds = ['student', 'working', 'family'] as const
export type VisitorKind = (typeof visitorKinds)[number]

export const MAX_PEOPLE = 50

/** What a visitor chooses to tell the team. Any part may be missing. */
export const plans = z.object({
  moveIn: z.string().optional(),
  people: z.number().optional(),
  kind: z.enum(visitorKinds).optional()
})
export type Plans = z.output<typeof plans>

const PEOPLE_MESSAGE = `Give a number of people from 1 to ${MAX_PEOPLE}`

/** With no part given it reads as null; absent stays undefined. */
export const plansInput = z
  .object(
    {
      moveIn: day.optional(),
      people: count(PEOPLE_MESSAGE)
        .pipe(z.number().min(1, PEOPLE_MESSAGE).max(MAX_PEOPLE, PEOPLE_MESSAGE))
        .optional(),
      kind: z.enum(visitorKinds, 'Pick student, working or family').optional()
    },
    'Give any of moveIn, people and kind'
  )
  .transform((given) => (Object.values(given).some(Boolean) ? given : null))
  .nullish()

export const getOwnPlans = endpoint({
  method: 'GET',
  path: '/me/visit-plans',
  summary: 'Read what your last request said of you, without a move-in date that has passed',
  access: ['tenant'],
  response: z.object({ plans: plans.nullable() })
})
