export { tickets } from './routes'
