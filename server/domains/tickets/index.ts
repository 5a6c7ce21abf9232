export { ticketsNeedingTeam, type TicketSection } from './pressing-queries'
export { tickets } from './routes'
