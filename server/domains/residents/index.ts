export { residents } from './routes'
