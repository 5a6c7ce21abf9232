import { act } from '@testing-library/react-native'

import { checkAnswer } from './contract'
import { acknowledgers, socket } from './socket'

class Refusal {
  constructor(status, error) {
    Object.assign(this, { status, error })
  }
}

/** An answer with an error status. `more` adds to the error, as in `{ retryAfterSeconds }`. */
export const refusal = (status, message = 'Refused', fields?, more?) =>
  new Refusal(status, { code: `status_${status}`, message, fields, ...more })

let routes = []
let calls = []

/** Calls that no test had an answer for. */
export const unanswered = []

const patternOf = ({ path }) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`)
const countParams = ({ endpoint }) => endpoint.path.split(':').length

export async function fakeFetch(address, { method, headers, body }) {
  const [path, query] = address.replace(/^https?:\/\/[^/]+/, '').split('?')
  const [route] = routes
    .filter(({ endpoint }) => endpoint.method === method && patternOf(endpoint).test(path))
    .sort((one, other) => countParams(one) - countParams(other))
  if (!route) {
    unanswered.push(`${method} ${path}`)
    throw new TypeError('Network request failed')
  }
  const args = {
    ...patternOf(route.endpoint).exec(path).groups,
    ...Object.fromEntries(new URLSearchParams(query)),
    ...(body && JSON.parse(body))
  }
  calls.push({ endpoint: route.endpoint, args })

  const { answer } = route
  const result = await (typeof answer === 'function' ? answer(args, headers) : answer)
  const refused = result instanceof Refusal
  const reply = refused ? { error: result.error } : result
  checkAnswer(route.endpoint, reply, refused)
  const text = route.endpoint.produces && !refused ? reply : JSON.stringify(reply)
  return { status: refused ? result.status : 200, text: async () => text }
}

export const server = {
  /** Answers with a value, or with `(args, headers) => value`. One that throws is a lost reply. */
  on: (endpoint, answer) => void routes.unshift({ endpoint, answer }),
  callsTo: (endpoint) => calls.filter((call) => call.endpoint === endpoint).map(({ args }) => args),
  /** Acknowledges an event from the app. One that throws is a lost acknowledgement. */
  onEvent: (event, acknowledge) => void acknowledgers.set(event, acknowledge),
  push: (event, payload?) => act(async () => void socket.hear(event, payload)),
  reset() {
    routes = []
    calls = []
    acknowledgers.clear()
  }
}
