/** What the app caches and the server can call stale. */
export const topics = [
  'me',
  'notification',
  'invitation',
  'staff',
  'property',
  'slots',
  'visit',
  'ticket',
  'booking',
  'buildingNotice',
  'payable',
  'schedule',
  'conversation'
] as const
export type Topic = (typeof topics)[number]

/** Says only that something is stale. The app reads it again over HTTP, where access is checked. */
export interface Change {
  topic: Topic
  id?: string
}

export const socketEvents = {
  /** Server to app, with a `Change`. */
  changed: 'changed',
  /** Server to app, with the notification. */
  notification: 'notification:new',
  /** App to server, with `{ token }`. A socket whose token runs out is closed. */
  renewToken: 'auth:renew'
} as const

/** Every event from the app is acknowledged with its result, or with the same `{ error }` as HTTP. */
export const SOCKET_UNAUTHORIZED = 'unauthorized'
