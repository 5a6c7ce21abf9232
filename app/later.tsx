export { lazyScreen as later } from './lazyScreen'
