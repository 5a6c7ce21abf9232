import { z } from 'zod'

import { JOIN_REQUESTS_PATH } from '@/contract/joining'
import { roomLabel } from '@/contract/tickets/wording'

import { noticeKind } from './notice'

const building = z.object({ propertyTitle: z.string() })

export const joiningNotices = {
  'join.requested': noticeKind({
    category: 'account',
    values: building.extend({ name: z.string(), room: z.string().nullable() }),
    inApp: ({ name, room, propertyTitle }) => ({
      title: 'Request to join',
      body: `${name}${room ? `, ${roomLabel(room)},` : ''} asks to join ${propertyTitle}.`,
      link: JOIN_REQUESTS_PATH
    })
  }),
  'join.approved': noticeKind({
    category: 'account',
    values: building,
    inApp: ({ propertyTitle }) => ({
      title: 'Your request was approved',
      body: `You are now a resident of ${propertyTitle}, and can report problems there.`,
      link: '/maintenance'
    })
  }),
  'join.declined': noticeKind({
    category: 'account',
    values: building,
    inApp: ({ propertyTitle }) => ({
      title: 'Your request was declined',
      body: `${propertyTitle} did not add you. If you live there, speak to the owner or manager.`,
      link: '/notifications'
    })
  }),
  'join.closed': noticeKind({
    category: 'account',
    values: z.object({}),
    inApp: () => ({
      title: 'Your request to join has ended',
      body: 'The building’s listing was removed.',
      link: '/notifications'
    })
  })
}
