import type { Domain } from '../http/route'
import { accounts } from './accounts'
import { alerts } from './alerts'
import { auth } from './auth'
import { bookings } from './bookings'
import { buildingNotices } from './building-notices'
import { chat } from './chat'
import { erasure } from './erasure'
import { imports } from './imports'
import { invitations } from './invitations'
import { joining } from './joining'
import { links } from './links'
import { media } from './media'
import { notifications } from './notifications'
import { payables } from './payables'
import { payments } from './payments'
import { places } from './places'
import { properties } from './properties'
import { reports } from './reports'
import { residents } from './residents'
import { plannedWork } from './schedules'
import { search } from './search'
import { sharing } from './sharing'
import { managedListings, staff } from './staff'
import { system } from './system'
import { tickets } from './tickets'
import { today } from './today'
import { visits } from './visits'

/**
 * Hooks run in this order, on which erasure relies: staff come before the tickets and visits that
 * they hand over, and listings after all that points at them.
 */
export const domains: Domain[] = [
  system,
  invitations,
  staff,
  residents,
  imports,
  joining,
  links,
  sharing,
  buildingNotices,
  tickets,
  payables,
  plannedWork,
  reports,
  today,
  visits,
  managedListings,
  chat,
  bookings,
  payments,
  properties,
  search,
  places,
  media,
  notifications,
  alerts,
  auth,
  accounts,
  erasure
]
