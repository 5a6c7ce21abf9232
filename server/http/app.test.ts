import { expect, it } from 'vitest'

import { MINUTE } from '@/contract/time'

import { demoDomains } from '../demo/parts'
import { useServer } from '../testing/use-server'

const server = useServer({
  change: ({ config }) => ({ config: { ...config, requestsAMinute: 20 } })
})

it('describes every route in OpenAPI, from the schemas that validate it', async () => {
  const { paths } = await server.anonymous.get('/openapi.json')
  const undescribed = demoDomains
    .flatMap(({ routes }) => routes)
    .map(({ endpoint: { method, path } }) => [
      method.toLowerCase(),
      path.replace(/:(\w+)/g, '{$1}')
    ])
    .filter(([method, path]) => !paths[path]?.[method]?.summary)
  expect(undescribed).toEqual([])

  const bodyOf = (path, type) => paths[path].post.requestBody.content[type].schema
  expect(bodyOf('/tickets', 'application/json').required).toContain('description')
  expect(bodyOf('/media', 'multipart/form-data').required).toEqual(['file'])
})

it('names and tags each call, and describes its key, its failures and the webhook', async () => {
  const { paths, components } = await server.anonymous.get('/openapi.json')
  const operations = Object.values(paths).flatMap(Object.values)
  expect(operations.filter(({ tags }) => tags?.length !== 1)).toEqual([])

  const { operationId, tags, parameters, responses } = paths['/tickets/{id}/not-fixed'].post
  expect([operationId, tags]).toEqual(['postTicketsByIdNotFixed', ['Tickets']])
  expect(parameters).toContainEqual(
    expect.objectContaining({ in: 'header', name: 'Idempotency-Key' })
  )
  expect(responses[200].content['application/json'].schema.$ref).toBe('#/components/schemas/Ticket')
  expect(responses[503].$ref).toBe('#/components/responses/Unavailable')
  expect(components.responses.Unavailable.headers).toHaveProperty('Retry-After')
  expect(paths['/webhooks/razorpay'].post.parameters).toMatchObject([
    { name: 'X-Razorpay-Signature', required: true }
  ])
})

it('sends security headers with answers and refusals alike', async () => {
  for (const path of ['/health', '/me', '/nowhere']) {
    expect(Object.fromEntries((await server.anonymous.try.get(path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'"
    })
  }
})

it('holds one person to their rate, over HTTP and the socket, until the minute is over', async () => {
  const [hasty, calm] = [await server.person('tenant'), await server.person('tenant')]
  const socket = await hasty.connect()
  await Promise.all(Array.from({ length: 20 }, () => hasty.try.get('/me')))

  await expect.poll(async () => (await hasty.try.get('/me')).status, { timeout: 20_000 }).toBe(429)
  expect((await hasty.try.get('/me')).headers.get('retry-after')).toBe('60')
  expect((await socket.caughtUp()).error.code).toBe('too_many')
  expect((await calm.try.get('/me')).status).toBe(200)

  server.clock.advance(MINUTE)
  expect((await hasty.try.get('/me')).status).toBe(200)
})
