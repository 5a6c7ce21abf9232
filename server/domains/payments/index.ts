export { payments } from './routes'
