import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { z } from 'zod'

import { MAX_PHOTO_BYTES } from '@/contract/media'

import { calls } from '../testing/every-call/calls'
import { operations } from '../testing/every-call/operations'
import { addScene } from '../testing/every-call/scene'
import { jpeg, plainImage } from '../testing/images'
import { useServer } from '../testing/use-server'

const server = useServer()

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth))
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url')
const ANY_ID = '00000000-0000-4000-8000-000000000000'

/** Wrong for a field of any type. */
const NEVER_RIGHT = ['a\u0000b', 'x'.repeat(5000)]
const NEVER_RIGHT_IN_JSON = ['a\uD800b', 1e308, nested(500)]

const WRONG_FOR = {
  date: ['2027-02-30', '0000-01-01', '9999-12-31', '6/1/2027'],
  'date-time': ['2027-02-30T10:00:00Z', '2027-01-07T25:00:00Z', '9999-01-01T00:00:00Z'],
  uuid: ['not-an-id', "' or 1=1 --"],
  integer: ['many', 2 ** 53, 0.5],
  number: ['NaN', -1e308],
  boolean: ['perhaps', 2],
  array: [[{}], [null], 7],
  cursor: [
    [],
    {},
    1e308,
    ['\u0000', '\u0000'],
    ['2027-02-30T00:00:00Z', ANY_ID],
    [1e20, ANY_ID]
  ].map(cursorOf)
}

/** Right for some fields, so all that is asked is that the server holds up. */
const odd = fc.oneof(
  fc.constantFrom(null, true, '', ' ', '%', '_\\', '$&', "'; --", '<b>', '😀', '__proto__', ANY_ID),
  fc.constantFrom(
    -1,
    0,
    2 ** 15,
    2 ** 31,
    99_999_999_999,
    Number.MAX_SAFE_INTEGER,
    [],
    [ANY_ID],
    {}
  ),
  fc.constantFrom('2000-01-01', '2099-12-31', '2099-12', '2099-12-31T23:59:59+23:59', '23:59'),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc
    .array(fc.oneof(fc.maxSafeInteger(), fc.constantFrom(ANY_ID, '2999-01-01T00:00:00Z')), {
      maxLength: 4
    })
    .map(cursorOf)
)

function fieldsOf(schema) {
  const described = schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
  return Object.entries((described?.anyOf?.[0] ?? described)?.properties ?? {}).map(
    ([name, field]) => {
      const { format, type } = field.anyOf?.[0] ?? field
      return { name, kind: name === 'cursor' ? name : (format ?? type) }
    }
  )
}

function expectHeld({ status, body }, sent, { mustRefuse }) {
  const what = `${JSON.stringify(sent).slice(0, 120)} gave ${JSON.stringify(body).slice(0, 200)}`
  expect.soft(status, what).toBeLessThan(500)
  if (mustRefuse) expect.soft(status, what).toBeGreaterThanOrEqual(400)
  if (status >= 400) expect.soft(body.error.message, what).toMatch(/^[^\0]{4,300}$/)
}

const withInput = operations.filter(({ name, input }) => input || name.includes('/:'))

it.for(withInput)('$name refuses bad input clearly', async (operation) => {
  const { by, on, send } = calls[operation.name]
  const scene = await addScene(server)
  const person = scene[by[0]] ?? (await server.person(null))
  const good = await scene.fill({ on, send })
  const isJson = !operation.name.startsWith('GET')
  const attempt = async (changes, rule) =>
    expectHeld(await operation.perform(person, { ...good, ...changes }), changes, rule)
  const fields = fieldsOf(operation.input)

  // Refusals come first, while the good example would still be accepted.
  for (const [position] of (good.on ?? []).entries()) {
    for (const value of ['\u0000', '-1', '1e308', 'x'.repeat(300)]) {
      await attempt({ on: good.on.with(position, value) }, { mustRefuse: true })
    }
  }
  for (const { name, kind } of fields) {
    for (const value of [
      ...NEVER_RIGHT,
      ...(isJson ? NEVER_RIGHT_IN_JSON : []),
      ...(WRONG_FOR[kind] ?? [])
    ]) {
      await attempt({ send: { ...good.send, [name]: value } }, { mustRefuse: true })
    }
  }
  if (!fields.length) return
  for (const send of isJson ? ['text', 7, nested(500)] : [])
    await attempt({ send }, { mustRefuse: true })

  const changes = fc.tuple(fc.constantFrom(...fields), odd)
  const seed = fc.readConfigureGlobal().seed + withInput.indexOf(operation)
  for (const [{ name }, value] of fc.sample(changes, { seed, numRuns: fields.length * 5 })) {
    await attempt({ send: { ...good.send, [name]: value } }, { mustRefuse: false })
  }
})

describe('a body that is not the JSON it claims to be', () => {
  it.for([
    ['cut short', '{"name": "Me', 400],
    ['nested 30,000 deep', '['.repeat(30_000) + ']'.repeat(30_000), 400],
    ['poisoning a prototype', '{"__proto__": {"role": "owner"}}', 400],
    ['not UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d]), 400],
    ['over 64 KB', JSON.stringify({ name: 'x'.repeat(70_000) }), 413]
  ])('is refused when %s, on every route that takes one', async ([, body, status]) => {
    const people = await addScene(server)
    for (const { name, endpoint } of operations.filter(({ endpoint }) => endpoint?.body)) {
      const token = await (people[calls[name].by[0]] ?? people.tenant).accessToken()
      const response = await fetch(server.url + endpoint.path.replace(/:\w+/g, ANY_ID), {
        method: endpoint.method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body
      })
      expect([status, 404], name).toContain(response.status)
      expect((await response.json()).error.message).toMatch(/\w/)
    }
  })
})

it('refuses a photo that is cut short or too large, and survives a damaged one', async () => {
  const tenant = await server.person('tenant')
  const images = [
    await jpeg(),
    await plainImage().png().toBuffer(),
    await plainImage().webp().toBuffer()
  ]
  for (const image of images) {
    for (const length of [0, 3, 20, image.length >> 1]) {
      expectHeld(await tenant.try.upload(image.subarray(0, length)), length, { mustRefuse: true })
    }
    for (const [at, byte] of fc.sample(fc.tuple(fc.nat(image.length - 1), fc.nat(255)), 15)) {
      expectHeld(await tenant.try.upload(image.with(at, byte)), at, { mustRefuse: false })
    }
    const padded = Buffer.concat([image, Buffer.alloc(MAX_PHOTO_BYTES)])
    expect((await tenant.try.upload(padded)).status).toBe(413)
  }
})
