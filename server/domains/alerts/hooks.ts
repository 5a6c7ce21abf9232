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
export const alertsDue = hook<{ alerts: DueAlert[]; drop: (alert: DueAlert) => void }>('alerts due')

/** A gateway has accepted the message about this ticket's emergency. */
export const emergencySent = hook<{ ticketId: string; userId: string; channel: 'sms' | 'email' }>(
  'emergency sent'
)
