export { dueByJob } from './queries'
export { payables } from './routes'
