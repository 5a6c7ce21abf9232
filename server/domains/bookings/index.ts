export { isActiveBooking, isLiveBooking } from '../../db/conditions/bookings'
export { liveStays, type LiveStay } from './beds'
export { announceBooking } from './changes'
export { confirmBooking } from './confirm'
export { liveBookingReason } from './erase'
export { beforeHold, paidBookingCancelled, stayBooked } from './hooks'
export { findBooking, lockBooking } from './locks'
export { notifyOfBooking } from './notices'
export { bookingsOf, readBooking } from './queries'
export {
  bookResidents,
  endResidentStay,
  endResidentStaysOf,
  noBedLeft,
  setResidentDates,
  setRoom,
  setTenant,
  type ResidentStay
} from './residents'
export { bookings } from './routes'
export { assertAllowed, releaseHold, setUnpaidStatus } from './service'
