export { managerChanged, staffLeft } from './hooks'
export { automaticAssignee, holdStaffMember, staffOf } from './queries'
export { managedListings, staff } from './routes'
export { managersAt, teamAt } from './team'
