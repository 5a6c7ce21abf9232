export { open } from './conversation-service'
export { markRead, send } from './message-service'
export { chat } from './routes'
