import type { z } from 'zod'

import { buildingNoticeKinds } from './buildings'
import { jobNotices } from './jobs'
import { joiningNotices } from './joining'
import type { NoticeKind, Subject } from './notice'
import { payableNotices } from './payables'
import { peopleNotices } from './people'
import { scheduleNotices } from './schedules'
import { quoteNotices, repairTimeNotices } from './quotes'
import { stayNotices } from './stays'
import { ticketNotices } from './tickets'
import { visitNotices } from './visits'

const kinds = {
  ...buildingNoticeKinds,
  ...jobNotices,
  ...joiningNotices,
  ...payableNotices,
  ...peopleNotices,
  ...scheduleNotices,
  ...quoteNotices,
  ...repairTimeNotices,
  ...stayNotices,
  ...ticketNotices,
  ...visitNotices
}
type Kinds = typeof kinds

/** Every kind of notice, by the name that it is stored under. */
export const noticeKinds: Record<string, NoticeKind> = kinds

/** A kind with its values. */
export type News<Kind extends keyof Kinds = keyof Kinds> = {
  [K in Kind]: { kind: K; values: z.input<Kinds[K]['values']> }
}[Kind]

export type Notice = News & { subject: Subject }

export type { Subject }
