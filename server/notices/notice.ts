import { z } from 'zod'

import type { NotificationCategory } from '@/contract/notifications'

import type { Alert } from './alerts'

/** A `team` is an owner's staff and invitations, under the owner's id. */
export const subjectTypes = [
  'ticket',
  'visit',
  'booking',
  'conversation',
  'property',
  'join_request',
  'building_notice',
  'schedule',
  'team'
] as const

/** What a notice is about, by which it is later found, marked read or forgotten. */
export interface Subject {
  type: (typeof subjectTypes)[number]
  id: string
  propertyId?: string | null
  /** Everyone whose name or words the values hold. The notice goes with any of their accounts. */
  names?: (string | null | undefined)[]
}

export interface InAppWords {
  title: string
  body: string
  /** The path in the app that it opens. */
  link: string
  /** The API's `kind`, where that is not the notice's own. */
  kind?: string
}

export interface NoticeKind<Schema extends z.ZodType = z.ZodType> {
  category: NotificationCategory
  /** Only what this names is stored. */
  values: Schema
  inApp(values: z.output<Schema>, subjectId: string): InAppWords
  /** For news that cannot wait: what goes out by text or e-mail if it stays unread. */
  alert?(values: z.output<Schema>): Alert | null
}

export const noticeKind = <Schema extends z.ZodType>(
  kind: NoticeKind<Schema>
): NoticeKind<Schema> => kind

/** A time among a notice's values, which are stored as JSON. */
export const storedTime = z.coerce.date<Date | string>()
