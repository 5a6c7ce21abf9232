import { after } from '@/contract/time'
import {
  reminderLeads,
  remindersFor,
  reminderText,
  visitPath,
  type Appointment,
  type VisitSide
} from '@/contract/visits'
import type { Reminder } from '@/lib/device/reminders'

export const remindersOf = (appointments: Appointment[], side: VisitSide): Reminder[] =>
  appointments
    .filter(({ status }) => status === 'confirmed')
    .flatMap((appointment) =>
      remindersFor[side].map((kind) => ({
        ...reminderText(kind, side, appointment),
        at: after(appointment.start, -reminderLeads[kind]),
        link: visitPath(appointment.visitId)
      }))
    )
