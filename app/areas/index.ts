import { accountArea } from './account'
import { bookingsArea } from './bookings'
import { buildingNoticesArea } from './buildingNotices'
import { chatArea } from './chat'
import { importsArea } from './imports'
import { joiningArea } from './joining'
import { listingsArea } from './listings'
import { residentsArea } from './residents'
import { staffArea } from './staff'
import { ticketsArea } from './tickets'
import { visitsArea } from './visits'

export const areas = [
  accountArea,
  bookingsArea,
  buildingNoticesArea,
  chatArea,
  importsArea,
  joiningArea,
  listingsArea,
  residentsArea,
  staffArea,
  ticketsArea,
  visitsArea
]
