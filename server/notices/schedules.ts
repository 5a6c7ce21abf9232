import { z } from 'zod'

import { scheduleLink } from '@/contract/schedules'

import { noticeKind } from './notice'

export const scheduleNotices = {
  'schedule.last_still_open': noticeKind({
    category: 'tickets',
    values: z.object({ title: z.string(), propertyTitle: z.string(), number: z.number() }),
    inApp: ({ title, propertyTitle, number }, id) => ({
      title: `Due again: ${title}`,
      body: `#${number} at ${propertyTitle} is still open, so no new ticket was made.`,
      link: scheduleLink(id)
    })
  })
}
