export { plannedWork } from './routes'
