import { EventEmitter } from 'node:events'

import { checkAcknowledgement, checkPush } from './contract'

/** The server's answer to each event that the app may send. */
export const acknowledgers = new Map()

const events = new EventEmitter()

/** The part of a Socket.IO client that the app uses. */
export const socket = {
  connected: false,
  active: false,
  on: (event, listener) => (events.on(event, listener), socket),
  off: (event, listener) => (events.off(event, listener), socket),
  hear(event, payload) {
    checkPush(event, payload)
    events.emit(event, payload)
  },
  connect() {
    if (socket.connected) return
    socket.connected = socket.active = true
    events.emit('connect')
  },
  disconnect() {
    if (!socket.connected) return
    socket.connected = socket.active = false
    events.emit('disconnect', 'io client disconnect')
  },
  timeout: () => socket,
  async emitWithAck(event, payload) {
    if (!acknowledgers.has(event)) throw new Error('operation has timed out')
    const answer = await acknowledgers.get(event)(payload)
    checkAcknowledgement(event, answer)
    return answer
  }
}
