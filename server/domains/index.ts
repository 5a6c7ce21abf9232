import type { Domain } from '../http/route'
import { accounts } from './accounts/routes'
import { auth } from './auth/routes'
import { bookings } from './bookings/routes'
import { chat } from './chat/routes'
import { erasure } from './erasure/routes'
import { media } from './media/routes'
import { notifications } from './notifications/routes'
import { payments } from './payments/routes'
import { places } from './places/routes'
import { properties } from './properties/routes'
import { reports } from './reports/routes'
import { residents } from './residents/routes'
import { staff } from './staff/routes'
import { system } from './system/routes'
import { tickets } from './tickets/routes'
import { visits } from './visits/routes'

export const domains: Domain[] = [
  system,
  auth,
  accounts,
  erasure,
  media,
  notifications,
  places,
  properties,
  visits,
  tickets,
  staff,
  reports,
  residents,
  bookings,
  payments,
  chat
]
