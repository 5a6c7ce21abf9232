export { today } from './routes'
