import { accountArea } from './account'
import { bookingsArea } from './bookings'
import { chatArea } from './chat'
import { listingsArea } from './listings'
import { residentsArea } from './residents'
import { staffArea } from './staff'
import { ticketsArea } from './tickets'
import { visitsArea } from './visits'

export const areas = [
  accountArea,
  bookingsArea,
  chatArea,
  listingsArea,
  residentsArea,
  staffArea,
  ticketsArea,
  visitsArea
]
