import isPlainObject from 'lodash/isPlainObject'
import mapValues from 'lodash/mapValues'

import { demoDomains } from '../../demo/parts'
import { csv, importSheet, residentRows } from '../sheets'

const STATUS_OF = { unauthorized: 401, forbidden: 403, not_found: 404, server_error: 500 }

async function overSocket(person, event, payload) {
  const socket = await person.connect().catch(() => null)
  if (!socket) return { status: 401, body: {} }
  const body = await socket.emitWithAck(event, payload).finally(() => socket.close())
  return { status: body.error ? (STATUS_OF[body.error.code] ?? 400) : 200, body }
}

const asText = (value) =>
  Array.isArray(value)
    ? value.map(asText).join()
    : isPlainObject(value)
      ? JSON.stringify(value)
      : value

function overHttp(person, { method, path, uploads }, { on = [], send }) {
  if (path === '/residents/import') return importSheet(person.try, csv(residentRows(1)), send)
  if (uploads) return person.try.upload()
  const parameters = [...on]
  const url = path.replace(/:\w+/g, () => encodeURIComponent(parameters.shift()))
  return method === 'GET'
    ? person.try.get(`${url}?${new URLSearchParams(mapValues(send, asText))}`)
    : person.try[method.toLowerCase()](url, send)
}

const socketOperation = ({ event, access, payload }) => ({
  name: `SOCKET ${event}`,
  access,
  input: payload,
  perform: (person, { send }) => overSocket(person, event, send)
})

/** Every route and socket event that the server mounts. `perform` gives `{ status, body }`. */
export const operations = demoDomains.flatMap(({ routes, sockets = [] }) => [
  ...routes.map(({ endpoint }) => ({
    name: `${endpoint.method} ${endpoint.path}`,
    access: endpoint.access,
    input: endpoint.method === 'GET' ? endpoint.query : endpoint.body,
    endpoint,
    perform: (person, example) => overHttp(person, endpoint, example)
  })),
  ...sockets.map(socketOperation)
])
