export { linkOpened } from './hooks'
export { links } from './routes'
export {
  endLinks,
  findLink,
  makeLink,
  makeLinksReadOnly,
  moveLinks,
  subjectOfToken
} from './service'
