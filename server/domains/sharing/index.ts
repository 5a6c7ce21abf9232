export { sharing } from './routes'
