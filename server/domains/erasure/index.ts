export { erasure } from './routes'
export { deleteAccount } from './service'
