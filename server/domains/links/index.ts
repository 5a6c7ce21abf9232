export { linkOpened } from './hooks'
export { links } from './routes'
export {
  endLinks,
  endLinksMadeFor,
  findLink,
  linkOfToken,
  makeLink,
  makeLinksReadOnly,
  moveLinks,
  subjectOfToken
} from './service'
