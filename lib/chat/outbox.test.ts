import fc from 'fast-check'

import { NO_CONNECTION, UNEXPECTED_ANSWER } from '@/lib/api/errors'

import { createOutbox } from './outbox'

const REFUSED = { status: 400, code: 'photo_gone', message: 'Add it again.' }
const PHOTO = { id: 'file', width: 4, height: 3 }

/** A phone whose requests wait in `wire` until the test settles them, and a server behind it. */
function world() {
  const self = { disk: [], connected: true, wire: [], stored: [], freed: [], failed: [] }
  const request = (act) =>
    new Promise((resolve, reject) => self.wire.push({ act, resolve, reject }))
  const store = (message) => {
    if (!self.stored.some(({ clientId }) => clientId === message.clientId))
      self.stored.push(message)
    return message
  }

  self.restart = () => {
    self.outbox?.stop()
    self.outbox = createOutbox({
      load: () => self.disk,
      save: (queue) => (self.disk = JSON.parse(JSON.stringify(queue))),
      isConnected: () => self.connected,
      upload: (_conversation, photo) => request(() => `/media/${photo.id}`),
      send: (message) => request(() => store(message)),
      onStored: () => {},
      onFailed: (entry) => self.failed.push(entry.clientId),
      onRemoved: (entry) => self.freed.push(entry.clientId)
    })
    self.outbox.wake()
  }
  self.write = (clientId, conversationId = 'one', photo?) =>
    self.outbox.add([{ clientId, conversationId, body: clientId, photo }])
  /** Settles one request: `reaches` says whether the server acted, `error` what the phone hears. */
  self.settle = async ({ reaches = true, error, which = 0 } = {}) => {
    const [next] = self.wire.splice(which % (self.wire.length || 1), 1)
    const answer = reaches && next?.act()
    if (error) next?.reject(error)
    else next?.resolve(answer)
    await jest.advanceTimersByTimeAsync(0)
  }
  self.bodies = () => self.stored.map(({ body }) => body)
  self.restart()
  return self
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const which = fc.nat(3)
const setback = (reaches, error) => which.map((n) => (w) => w.settle({ reaches, error, which: n }))
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.constantFrom('one', 'two'), fc.boolean())
      .map(([conversationId, hasPhoto]) => (w, written) => {
        written.push({ clientId: `m${written.length}`, conversationId, hasPhoto })
        w.write(written.at(-1).clientId, conversationId, hasPhoto ? PHOTO : undefined)
      })
  },
  { weight: 4, arbitrary: setback(true, undefined) },
  { weight: 2, arbitrary: setback(true, NO_CONNECTION) },
  setback(false, NO_CONNECTION),
  setback(false, UNEXPECTED_ANSWER),
  setback(false, REFUSED),
  fc.constantFrom(
    (w) => w.restart(),
    (w) => (w.connected = false),
    (w) => w.outbox.wake((w.connected = true)),
    (w) => w.outbox.confirm(w.stored.at(-1)?.clientId),
    () => jest.advanceTimersByTimeAsync(20_000)
  )
)

test('whatever is lost, refused or restarted, each message arrives once and in order', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const w = world()
      const written = []
      for (const each of steps) {
        await each(w, written)
        const safe = [...w.disk, ...w.stored].map(({ clientId }) => clientId)
        expect(new Set(safe).size).toBe(written.length)
      }

      w.connected = true
      for (let round = 0; round < 200 && w.disk.length > 0; round++) {
        w.disk.filter(({ failure }) => failure).forEach(({ clientId }) => w.outbox.retry(clientId))
        w.outbox.wake()
        await w.settle()
      }
      w.outbox.stop()

      expect(w.disk).toEqual([])
      expect([...w.freed].sort()).toEqual(written.map(({ clientId }) => clientId).sort())
      for (const id of ['one', 'two']) {
        const inIt = ({ conversationId }) => conversationId === id
        expect(w.stored.filter(inIt).map((m) => [m.clientId, !!m.imageUrl])).toEqual(
          written.filter(inIt).map((m) => [m.clientId, m.hasPhoto])
        )
      }
    }
  )
  await fc.assert(property, { seed: 7, numRuns: 200 })
})

test('a lost acknowledgement is tried again by itself, and never shown as a failure', async () => {
  const w = world()
  w.write('A')
  for (let lost = 0; lost < 10; lost++) {
    await w.settle({ error: NO_CONNECTION })
    await jest.advanceTimersByTimeAsync(15_000)
  }
  await w.settle()
  expect([w.bodies(), w.disk, w.failed]).toEqual([['A'], [], []])
})

test('a refusal holds back its own conversation only, until it is discarded', async () => {
  const w = world()
  w.write('A')
  w.write('B')
  await w.settle({ reaches: false, error: REFUSED })
  w.write('X', 'two')
  await w.settle()
  expect(w.disk).toMatchObject([{ body: 'A', failure: 'Add it again.' }, { body: 'B' }])
  expect(w.wire).toEqual([])

  w.outbox.discard('A')
  await w.settle()
  expect(w.bodies()).toEqual(['X', 'B'])
})

test('a server that keeps failing is reported on the fourth try', async () => {
  const w = world()
  w.write('A')
  for (let tries = 0; tries < 4; tries++) {
    expect(w.failed).toEqual([])
    await w.settle({ reaches: false, error: UNEXPECTED_ANSWER })
    await jest.advanceTimersByTimeAsync(15_000)
  }
  expect([w.failed, w.wire]).toEqual([['A'], []])
})

test('past the rate limit it waits as long as it is told', async () => {
  const w = world()
  w.write('A')
  await w.settle({ reaches: false, error: { ...REFUSED, code: 'too_many', retryAfterSeconds: 40 } })
  await jest.advanceTimersByTimeAsync(39_000)
  expect(w.wire).toHaveLength(0)
  await jest.advanceTimersByTimeAsync(1_000)
  expect(w.wire).toHaveLength(1)
})
