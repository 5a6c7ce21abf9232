export { media } from './routes'
export { attachPhotos, deletePhotos, photosOf } from './service'
export { presentPhoto, publicUrls, signedUrls } from './urls'
