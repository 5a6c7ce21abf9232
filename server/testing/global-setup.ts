export { prepareTemplate as default } from './database'
