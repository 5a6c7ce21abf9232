export { waitingRequests } from './queries'
export { joining } from './routes'
