import { z } from 'zod'

import { endpoint, roles } from '../endpoint'
import { idParams, instant } from '../fields'
import { onTicket } from './endpoints'

export const MAX_OFFERED_TIMES = 3

const byResident = { ...onTicket, access: ['tenant'] } as const

export const acceptRepairTime = endpoint({
  ...byResident,
  path: '/tickets/:id/repair-time/accept',
  summary: 'Accept the repair time that you were shown. One that has since changed is a 409',
  body: z.object({ repairAt: instant })
})

export const offerRepairTimes = endpoint({
  ...byResident,
  path: '/tickets/:id/repair-time/offer',
  summary: 'Offer other times for the repair. Setting the repair time to one of them agrees it',
  body: z.object({
    times: z
      .array(instant, 'Give a list of times')
      .min(1, 'Pick a time')
      .max(MAX_OFFERED_TIMES, `Offer at most ${MAX_OFFERED_TIMES} times`)
  })
})

export const getRepairCalendar = endpoint({
  method: 'GET',
  path: '/tickets/:id/calendar.ics',
  summary: 'Download the repair time as a calendar file, with an alarm an hour before',
  access: roles,
  links: ['job'],
  params: idParams,
  produces: 'text/calendar; charset=utf-8',
  response: z.string()
})
