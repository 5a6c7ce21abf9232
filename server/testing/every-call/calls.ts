/*
 * Each file in areas/ has one good example of each of its routes and socket events, written apart
 * from the routes' own rules.
 *   by         the people of the scene for whom it works; the first is the one to fuzz as
 *              (tenant, owner, staff, and manager, who manages the scene's properties)
 *   strangers  what another person of those roles gets, such as a manager of another property: a 404
 *              unless it lists other statuses, or
 *              'own' for an answer about their own or public records, whatever its status
 *   refusal    the statuses for everyone else who is let in, where they are not a 403 or 404
 *   on         the path's parameters, in order
 *   send       the query of a GET, and otherwise the body
 */
import * as accounts from './areas/accounts'
import * as alerts from './areas/alerts'
import * as bookings from './areas/bookings'
import * as buildingNotices from './areas/building-notices'
import * as chat from './areas/chat'
import * as imports from './areas/imports'
import * as jobs from './areas/jobs'
import * as joining from './areas/joining'
import * as listings from './areas/listings'
import * as quotes from './areas/quotes'
import * as payables from './areas/payables'
import * as schedules from './areas/schedules'
import * as sharing from './areas/sharing'
import * as staff from './areas/staff'
import * as system from './areas/system'
import * as tickets from './areas/tickets'
import * as today from './areas/today'
import * as visits from './areas/visits'

const areas = [
  accounts,
  alerts,
  bookings,
  buildingNotices,
  chat,
  imports,
  jobs,
  joining,
  listings,
  quotes,
  payables,
  schedules,
  sharing,
  staff,
  system,
  tickets,
  today,
  visits
]

export const calls = Object.assign({}, ...areas.map((area) => area.calls))

/** Each gives the id, or other text, that `$name` stands for in a call. */
export const makers = Object.assign({}, ...areas.map((area) => area.makers))
