export { links } from './routes'
export { endLinks, findLink, makeLink, subjectOfToken } from './service'
