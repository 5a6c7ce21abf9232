export { imports } from './routes'
