export { accounts } from './routes'
