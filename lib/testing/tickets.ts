import { HOUR } from '@/contract/time'

const hoursFromNow = (hours) => new Date(Date.now() + hours * HOUR).toISOString()

export const HOME = {
  id: '00000000-0000-4000-8000-0000000000aa',
  title: 'Sunrise PG',
  room: '204',
  emergencyContacts: [],
  notices: [],
  commonFaults: []
}

/** A submitted ticket as its owner reads it. It serves as a row of a list too. */
export const ticketWith = (fields = {}) => ({
  id: `ticket-${fields.number ?? 7}`,
  number: 7,
  ownerId: 'owner-1',
  propertyId: HOME.id,
  propertyTitle: HOME.title,
  bookingId: 'booking-1',
  tenantId: 'tenant-1',
  tenantName: 'Asha Tenant',
  side: 'team',
  category: 'plumbing',
  description: 'The kitchen tap drips all night',
  title: null,
  room: '204',
  urgency: 'normal',
  status: 'submitted',
  assigneeId: null,
  assigneeName: null,
  waitingOn: null,
  waitingUntil: null,
  repairAt: null,
  rating: null,
  parentId: null,
  isRepairAgreed: false,
  offeredTimes: [],
  parentTitle: null,
  isHandedOver: false,
  reportCount: 0,
  followUpId: null,
  followUpOfId: null,
  followUpOfGroup: null,
  hasLostReports: false,
  isRepeat: false,
  cover: null,
  unacknowledgedSince: null,
  acknowledgedAt: null,
  acknowledgedById: null,
  acknowledgedByName: null,
  textedAt: null,
  emergencyContacts: [],
  createdAt: hoursFromNow(-2),
  dueAt: hoursFromNow(46),
  completedAt: null,
  place: { address: '12, 5th Cross, Bengaluru 560095', lat: 12.9352, lng: 77.6245 },
  entryPermission: 'call_first',
  entryHours: null,
  events: [],
  photos: [],
  people: {
    owner: { id: 'owner-1', name: 'Omkar Owner', phone: '+919000000002' },
    managers: [],
    tenant: { id: 'tenant-1', name: 'Asha Tenant', phone: '+919845012345' },
    assignee: null
  },
  ...fields
})

export const WITH_SUNIL = { status: 'assigned', assigneeId: 'staff-1', assigneeName: 'Sunil Staff' }

export const completedAgo = (hours) => ({
  ...WITH_SUNIL,
  status: 'completed',
  completedAt: hoursFromNow(-hours)
})

export const pageWith = (...items) => ({ items, nextCursor: null })
