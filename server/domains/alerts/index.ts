export { sendEmergency } from './emergencies'
export { alertsDue, emergencySent, messageSent, type DueAlert } from './hooks'
export { sendNews } from './news'
export { alerts } from './routes'
