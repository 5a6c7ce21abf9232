export { visits } from './routes'
