import groupBy from 'lodash/groupBy'

import type { User } from '@/contract/accounts'
import { after } from '@/contract/time'
import {
  reminderLeads,
  remindersFor,
  reminderText,
  visitPath,
  type Appointment,
  type VisitSide
} from '@/contract/visits'
import { setReminders, type Reminder } from '@/lib/device/reminders'

/** An owner's agenda has every host's visits, and only their own should ring. */
export function remindersOf(appointments: Appointment[], side: VisitSide): Reminder[] {
  const own = appointments.filter(
    ({ status, isHost }) => status === 'confirmed' && (side === 'tenant' || isHost)
  )
  const groups = groupBy(own, ({ propertyId, start }) => propertyId + start)
  return Object.values(groups).flatMap(([first, ...others]) =>
    remindersFor[side].map((kind) => ({
      ...reminderText(kind, side, { ...first, groupSize: others.length + 1 }),
      at: after(first.start, -reminderLeads[kind]),
      link: visitPath(first.visitId)
    }))
  )
}

/** Makes the phone's visit reminders those of this agenda. */
export function setVisitReminders(
  { role, notificationSettings }: User,
  appointments: Appointment[]
): Promise<void> {
  const side = role === 'tenant' ? 'tenant' : 'owner'
  return setReminders('visits', notificationSettings.visits ? remindersOf(appointments, side) : [])
}
