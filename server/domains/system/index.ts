export { system } from './routes'
