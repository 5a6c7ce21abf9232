import { accountArea } from './account'
import { bookingsArea } from './bookings'
import { buildingNoticesArea } from './buildingNotices'
import { chatArea } from './chat'
import { importsArea } from './imports'
import { joiningArea } from './joining'
import { listingsArea } from './listings'
import { payablesArea } from './payables'
import { residentsArea } from './residents'
import { schedulesArea } from './schedules'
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
  payablesArea,
  residentsArea,
  schedulesArea,
  staffArea,
  ticketsArea,
  visitsArea
]
