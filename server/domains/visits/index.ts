export { collisionsOf } from './collisions'
export { readSlotDays, visitsOn, visitsToAnswer } from './reading-service'
export { visits } from './routes'
