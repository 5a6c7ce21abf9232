export { alertsDue, emergencySent, type DueAlert } from './hooks'
