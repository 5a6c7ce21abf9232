export { linkOpened } from './hooks'
export { links } from './routes'
export {
  endLinks,
  endLinksOf,
  endLinksMadeFor,
  endLinksToAny,
  findLink,
  linkOfToken,
  makeLink,
  makeLinksReadOnly,
  moveLinks,
  subjectOfToken
} from './service'
