import { hook } from '../../hooks'
import type { Alert } from '../../notices/alerts'
import type { Subject } from '../../notices'

export interface RaisedAlert {
  notificationId: string
  userId: string
  subject: Subject
  alert: Alert
}

/** An unread notification has been stored whose news cannot wait. */
export const alertRaised = hook<RaisedAlert>('alert raised')
