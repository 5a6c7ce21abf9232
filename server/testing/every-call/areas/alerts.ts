import { randomUUID } from 'node:crypto'

import { open, signedIn } from '../shorthand'

export const calls = {
  'POST /notifications/about/:id/read': signedIn(undefined, [randomUUID()]),
  'GET /me/alerts': signedIn(),
  'PUT /me/alerts': signedIn({ channel: 'off' }),
  'GET /demo/outbox': open({ to: '+919160912345' })
}
