export { invitationAccepted } from './hooks'
export type { Invitation } from './queries'
export { invitations } from './routes'
export { sendInvitation } from './service'
