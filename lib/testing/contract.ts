// Holds the stand-in server to the contract, so that a test cannot pass on an answer that the real
// server would never give.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import memoize from 'lodash/memoize'
import once from 'lodash/once'
import { z } from 'zod'

import { chatEvents, message, postReadMark } from '@/contract/chat'
import { errorBody } from '@/contract/errors'
import { done } from '@/contract/fields'
import { notification } from '@/contract/notifications'
import { socketEvents, topics } from '@/contract/realtime'
import { WATCH_SLOTS } from '@/contract/visits'

const FOLDER = join(__dirname, '../../contract')

const PUSHED = {
  [socketEvents.changed]: z.object({ topic: z.enum(topics), id: z.string().optional() }),
  [socketEvents.notification]: notification,
  [chatEvents.new]: message,
  [chatEvents.read]: postReadMark.response
}

const ACKNOWLEDGED = {
  [socketEvents.renewToken]: done,
  [chatEvents.send]: message,
  [chatEvents.read]: postReadMark.response,
  [WATCH_SLOTS]: done
}

/** What a test's server did that the contract forbids. Any entry fails that test. */
export const breaches = []

const contractExports = once(
  () =>
    new Set(
      readdirSync(FOLDER, { recursive: true })
        .filter((name) => /(?<!\.test)\.ts$/.test(name))
        .flatMap((name) => Object.values(jest.requireActual(join(FOLDER, name))))
    )
)

/** The schema as it crosses the network, where a date is an ISO string. */
const onTheWire = memoize((schema) =>
  z.fromJSONSchema(
    schema.toJSONSchema({
      io: 'input',
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        if (zodSchema instanceof z.ZodDate) {
          Object.assign(jsonSchema, { type: 'string', format: 'date-time' })
        }
      }
    })
  )
)

function check(label, schema, value) {
  if (!schema) return void breaches.push(`${label} is not in the contract`)
  const { error } = onTheWire(schema).safeParse(JSON.parse(JSON.stringify(value ?? null)))
  for (const issue of error?.issues ?? []) {
    const breach = `${label}: ${issue.path.join('.')}: ${issue.message}`
    if (!breaches.includes(breach)) breaches.push(breach)
  }
}

export function checkAnswer(endpoint, answer, isRefusal) {
  const schema = isRefusal ? errorBody : endpoint.response
  check(`${endpoint.method} ${endpoint.path}`, contractExports().has(endpoint) && schema, answer)
}

export const checkPush = (event, payload) => check(event, PUSHED[event], payload)

export const checkAcknowledgement = (event, answer) =>
  check(
    `The acknowledgement of ${event}`,
    ACKNOWLEDGED[event] && (answer?.error ? errorBody : ACKNOWLEDGED[event]),
    answer
  )
