import { accountArea } from './account'
import { bookingsArea } from './bookings'
import { chatArea } from './chat'
import { listingsArea } from './listings'
import { staffArea } from './staff'
import { ticketsArea } from './tickets'
import { visitsArea } from './visits'

export const areas = [
  accountArea,
  bookingsArea,
  chatArea,
  listingsArea,
  staffArea,
  ticketsArea,
  visitsArea
]
