import countBy from 'lodash/countBy'
import uniqBy from 'lodash/uniqBy'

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
  const slotOf = ({ propertyId, start }: Appointment): string => propertyId + start
  const sizes = countBy(own, slotOf)
  return uniqBy(own, slotOf).flatMap((appointment) =>
    remindersFor[side]
      .filter((kind) => kind !== 'check' || !appointment.hasAnswered)
      .map((kind) => ({
        ...reminderText(kind, side, { ...appointment, groupSize: sizes[slotOf(appointment)] }),
        at: after(appointment.start, -reminderLeads[kind]),
        link: visitPath(appointment.visitId)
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
