export { ticketsNeedingTeam, type TicketSection } from './pressing-queries'
export { quotesToAnswer } from './quote-queries'
export { tickets } from './routes'
