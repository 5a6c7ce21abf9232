export { sendEmergency } from './emergencies'
export { alertsDue, emergencySent, messageSent, type DueAlert } from './hooks'
export { alerts } from './routes'
