import { z } from 'zod'

import { noticeKind } from './notice'

export const buildingNoticeKinds = {
  'building.notice': noticeKind({
    category: 'tickets',
    values: z.object({ propertyTitle: z.string(), text: z.string(), isChanged: z.boolean() }),
    inApp: ({ propertyTitle, text, isChanged }) => ({
      title: `${isChanged ? 'Changed notice' : 'Notice'} at ${propertyTitle}`,
      body: text,
      link: '/maintenance'
    })
  })
}
