import type { FastifySchema } from 'fastify'
import { z } from 'zod'

import { receiveWebhook, returnFromCheckout } from '@/contract/bookings/payments'
import { takesKey, type Endpoint } from '@/contract/endpoint'
import { importResidents, rowFixes } from '@/contract/imports'
import { rights } from '@/contract/rights'
import { MAX_KEY_LENGTH } from '@/contract/system'

import { providerEvent } from '../../gateways/payment'
import { tags } from './tags'

/** `POST /tickets/:id/not-fixed` is `postTicketsByIdNotFixed`, so it lasts as long as its path. */
const operationIdOf = ({ method, path }: Endpoint): string =>
  method.toLowerCase() +
  path
    .replaceAll(':', 'by/')
    .replace(/\W+(\w)/g, (_separator, letter: string) => letter.toUpperCase())

const keyHeader = z.object({ 'Idempotency-Key': z.string().min(1).max(MAX_KEY_LENGTH).optional() })

const holdersOf = (access: string): string[] =>
  rights.some((right) => right === access) ? ['owner', 'manager'] : [access]

/** What a call adds to the schemas that validate it. */
export function aboutCall(endpoint: Endpoint): FastifySchema {
  const { summary, access, links = [], path } = endpoint
  const holders = [
    ...[access].flat().flatMap(holdersOf),
    ...links.map((kind) => `a ${kind}’s link`)
  ]
  return {
    operationId: operationIdOf(endpoint),
    tags: tags
      .filter(({ paths }) => paths.test(path))
      .slice(0, 1)
      .map(({ name }) => name),
    summary,
    description: `Open to: ${holders.join(', ')}.`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    ...(takesKey(endpoint) && { headers: keyHeader }),
    ...(endpoint === returnFromCheckout && { consumes: ['application/x-www-form-urlencoded'] }),
    // These routes read their own bodies.
    ...(endpoint.uploads && {
      consumes: ['multipart/form-data'],
      body: z.object({ file: z.file() })
    }),
    ...(endpoint === importResidents && {
      body: z.object({ file: z.file(), fixes: rowFixes.optional() })
    }),
    ...(endpoint === receiveWebhook && {
      description:
        'Called by Razorpay for `payment.authorized`, `payment.captured`, `payment.failed`, ' +
        '`refund.processed` and `refund.failed`. The signature is the hex HMAC-SHA256 of the exact ' +
        'body, keyed with the webhook secret. A repeated, late or unknown event is answered 200.',
      headers: z.object({ 'X-Razorpay-Signature': z.string() }),
      body: providerEvent
    })
  }
}
