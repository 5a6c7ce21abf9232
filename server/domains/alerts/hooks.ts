import type { AlertChannel } from '@/contract/alerts'

import type { AlertMessage } from '../../gateways/alert-sender'
import { hook } from '../../hooks'
import type { Alert } from '../../notices/alerts'
import type { Subject } from '../../notices/notice'

export interface DueAlert {
  /** The recipient. */
  userId: string
  subjectType: Subject['type']
  subjectId: string
  kind: Alert['kind'] | 'emergency'
  at: Date | null
  createdAt: Date
}

/** One person's alerts are about to go out. Each domain drops those that are no longer true. */
export const alertsDue = hook<{
  alerts: DueAlert[]
  drop: (alert: DueAlert) => void
  /** For one that is still true, but of another time. */
  retime: (alert: DueAlert, at: Date) => void
}>('alerts due')

/** A gateway has accepted this message. `propertyId` is the property that it names. */
export const messageSent = hook<{
  message: AlertMessage
  userId: string
  propertyId: string | null
}>('message sent')

export interface SentEmergency {
  ticketId: string
  userId: string
  channel: AlertChannel
}

/** A gateway has accepted the message about this ticket's emergency. */
export const emergencySent = hook<SentEmergency>('emergency sent')
