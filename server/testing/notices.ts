import { randomUUID } from 'node:crypto'

import { z } from 'zod'

import { notificationCategories } from '@/contract/notifications'

import { notify } from '../domains/notifications'
import { noticeKinds } from '../notices'

for (const category of notificationCategories) {
  noticeKinds[`test.${category}`] = {
    category,
    values: z.object({
      title: z.string(),
      body: z.string(),
      link: z.string(),
      alert: z.any().optional()
    }),
    inApp: (values) => values,
    alert: ({ alert }) => alert
  }
}

/** A notice with any words, and any alert, about a record that no domain knows. */
export const testNotice = ({ category = 'visits', subject, ...values } = {}) => ({
  kind: `test.${category}`,
  values: { title: 'Hello', body: '', link: '/', ...values },
  subject: { type: 'booking', id: randomUUID(), ...subject }
})

export const sendTestNotice = (ctx, userId, fields) => notify(ctx, userId, testNotice(fields))
