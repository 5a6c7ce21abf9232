export { announceToResidents } from './audience'
export { runningNoticesAt } from './queries'
export { buildingNotices } from './routes'
