import { hook } from '../../hooks'
import type { Alert } from '../../notices/alerts'
import type { Subject } from '../../notices'

/** An unread notification has been stored whose news cannot wait. */
export const alertRaised = hook<{
  notificationId: string
  userId: string
  subject: Subject
  alert: Alert
}>('alert raised')
