export { chat } from './routes'
