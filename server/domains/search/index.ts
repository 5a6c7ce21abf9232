export { search } from './routes'
