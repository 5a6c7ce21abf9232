export { collisionsOf } from './collisions'
export { visitsOn, visitsToAnswer } from './reading-service'
export { visits } from './routes'
