import { io } from 'socket.io-client'

import { jpeg } from './images'

const METHODS = ['get', 'post', 'put', 'patch', 'delete']

async function connect(url, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false })
  const heard = []
  socket.onAny((event, payload) => heard.push({ event, payload }))
  // A server that dies during the handshake causes only a disconnect.
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject).once('disconnect', reject)
  )
  return Object.assign(socket, {
    /** Every payload of an event so far, or every `{ event, payload }` when none is named. */
    heard: (event?) =>
      event ? heard.filter((each) => each.event === event).map(({ payload }) => payload) : heard,
    /** Resolves once all that the server sent before this call has arrived. */
    caughtUp: () => socket.emitWithAck('auth:renew', { token })
  })
}

/**
 * `client.post(path, body)` gives the answer's body and throws on a refusal.
 * `client.try.post(path, body)` gives `{ status, body, headers }` whatever the status.
 */
export function apiClient(url, accessToken = async () => undefined) {
  async function send(method, path, body, headers = {}) {
    const token = await accessToken()
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(new URL(path, url), {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers
      }
    })
    const answersJson = response.headers.get('content-type')?.includes('json')
    const answer = await (answersJson ? response.json() : response.text())
    return { status: response.status, headers: response.headers, body: answer }
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest)
    if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`)
    return body
  }

  const over = (call) => ({
    ...Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method, ...args)])),
    async upload(bytes?, headers?) {
      const form = new FormData()
      form.set('file', new Blob([bytes ?? (await jpeg())]), 'photo.jpg')
      return call('post', '/media', form, headers)
    }
  })

  return {
    ...over(succeed),
    try: over(send),
    accessToken,
    connect: async () => connect(url, await accessToken())
  }
}
