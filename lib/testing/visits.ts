import { addDays, dayOf, instantAt } from '@/contract/time'
import {
  getAgenda,
  getAvailability,
  getOwnPlans,
  NO_RULES,
  pickerDays,
  SLOT_TIMES
} from '@/contract/visits'

import { server } from './server'

const NOW = Date.parse('2027-01-06T04:30:00Z')

/** Stops the date at Wednesday 6 January, 10:00 in India, on a phone there. Timers still run. */
export function atTenOnWednesday() {
  let restore
  beforeEach(() => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(NOW)
    const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330)
    restore = () => [clock, zone].forEach((spy) => spy.mockRestore())
    server.on(getAvailability, { ...NO_RULES, collisions: [] })
    server.on(getOwnPlans, { plans: null })
    haveAppointments()
  })
  afterEach(() => restore())
}

export const at = (time, days = 1) => instantAt(addDays(dayOf(NOW), days), time).toISOString()

export const place = {
  id: 'flat-1',
  title: 'Sunny 2 BHK',
  address: '12, 5th Cross',
  area: 'Koramangala',
  city: 'Bengaluru',
  lat: 12.9352,
  lng: 77.6245,
  slotStart: '09:00',
  slotEnd: '20:00',
  cover: null,
  isPaused: false
}

const hostedByOwner = { hostId: 'owner-1', hostName: 'Omkar Owner', isHost: true }

/** As anyone but that manager reads it. */
export const hostedByRavi = { hostId: 'staff-1', hostName: 'Ravi Kumar', isHost: false }

/** A confirmed visit in Whitefield, 14 km from `place`. */
export const farAppointment = (start, fields = {}) => ({
  visitId: 'visit-far',
  status: 'confirmed',
  start,
  propertyId: 'flat-2',
  title: 'Lake view',
  area: 'Whitefield',
  lat: 12.9698,
  lng: 77.75,
  name: 'Farah Far',
  ...hostedByOwner,
  ...fields
})

export const haveAppointments = (...appointments) =>
  server.on(getAgenda, { appointments, waitingCount: 0 })

/** Nothing is free today, and every slot on the other days but those in `taken`. */
export const slotDaysWithout = (...taken) => ({
  property: place,
  takesVisits: true,
  autoConfirm: false,
  days: pickerDays(NOW).map((date, index) => ({
    date,
    times: index ? SLOT_TIMES.filter((time) => !taken.includes(at(time, index))) : []
  }))
})

/** As its tenant reads it. */
export const visitWith = (fields = {}) => ({
  id: 'visit-1',
  propertyId: place.id,
  tenantId: 'tenant-1',
  ownerId: 'owner-1',
  side: 'tenant',
  ...hostedByOwner,
  isHost: false,
  slotStart: at('10:00'),
  note: null,
  status: 'confirmed',
  reason: null,
  ending: null,
  choices: [],
  otherTimes: [],
  needsNewTime: false,
  replacesId: null,
  related: null,
  property: place,
  counterpart: { name: 'Meera Pillai', phone: null },
  signals: { tenant: null, owner: null },
  noShows: [],
  feedback: null,
  createdAt: at('09:00', 0),
  canChat: true,
  wasConfirmed: false,
  homeIsLet: false,
  meetingInstructions: null,
  otherHosts: [],
  history: [],
  alternatives: null,
  ...fields
})

/** As its owner reads it. */
export const teamVisitWith = (fields = {}) => visitWith({ side: 'owner', isHost: true, ...fields })
