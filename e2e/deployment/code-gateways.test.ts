import { once } from 'node:events'
import { createServer as createHttpServer } from 'node:http'
import { createServer } from 'node:net'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'

import { expect, it, onTestFinished } from 'vitest'

import { realInstallation } from './real-mode'

const NOT_SENT = [503, 'not_sent']

async function listening(server) {
  const sockets = new Set()
  server.on('connection', (socket) => sockets.add(socket.on('error', () => {})))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const close = () => (server.close(), sockets.forEach((socket) => socket.destroy()))
  onTestFinished(close)
  return { host: `127.0.0.1:${server.address().port}`, close }
}

async function outcomeOf(server, identifier) {
  const { status, body } = await server.anonymous.try.post('/auth/otp/request', { identifier })
  return [status, body.error?.code]
}

/** The requests end in a 503 by themselves, and `work` is done while they still wait. */
async function expectToOutlast(requests, work) {
  let ended = 0
  const outcomes = Promise.all(requests.map((request) => request.finally(() => ended++)))
  await work()
  expect(ended).toBe(0)
  expect(await outcomes).toEqual(requests.map(() => NOT_SENT))
}

const failuresIn = (server) =>
  server
    .output()
    .split('\n')
    .filter((line) => line.includes('A code could not be sent'))
    .map((line) => JSON.parse(line).err.message)

it('outlives an SMS gateway that refuses, fails and hangs', async () => {
  const received = []
  let answer
  const gateway = await listening(
    createHttpServer(async (request, response) => {
      const form = Object.fromEntries(new URLSearchParams(await text(request)))
      received.push({ ...form, key: request.headers['x-key'] })
      answer(response, form)
    })
  )
  const { start } = await realInstallation({
    SMS_URL: `http://${gateway.host}/send`,
    SMS_HEADERS: '{"x-key":"sms-secret","content-type":"application/x-www-form-urlencoded"}',
    SMS_BODY: 'mobile={national}&message={text}',
    SMS_TEXT: 'Acme & Co: {code}',
    SMS_SUCCESS: '^sent'
  })
  const server = await start()
  const ask = (number = 0) => outcomeOf(server, String(9_160_912_300 + number))
  const accept = (response) => response.end('sent')

  for (answer of [
    (response) => response.writeHead(401).end('Wrong key'),
    (response) => response.writeHead(500).end(),
    (response, { mobile, message }) => response.end(`No template for ${message} to ${mobile}`),
    (response) => response.destroy()
  ]) {
    expect(await ask()).toEqual(NOT_SENT)
  }

  // More of them than the database has connections. Half never start their reply, and half never end it.
  answer = (response) => received.length % 2 && response.write('se')
  const hanging = Array.from({ length: 20 }, (_, number) => ask(number + 1))
  await expectToOutlast(hanging, async () => {
    await expect.poll(() => received.length).toBe(24)
    await server.anonymous.get('/ready')
    expect(await outcomeOf(server, 'meera@example.com')).toEqual([200, undefined])
  })

  answer = accept
  await ask()
  const { message, ...rest } = received.at(-1)
  expect(rest).toEqual({ mobile: '9160912300', key: 'sms-secret' })
  const [, code] = /^Acme & Co: (\d{6})$/.exec(message)
  await server.anonymous.post('/auth/otp/verify', { identifier: rest.mobile, code })
  expect(await outcomeOf(server, '+447400123456')).toEqual([400, 'invalid'])

  gateway.close()
  expect(await ask()).toEqual(NOT_SENT)
  await server.stop()
  expect(failuresIn(server)).toEqual(
    expect.arrayContaining([
      'The SMS gateway answered 401: Wrong key',
      'The SMS gateway answered 200: No template for Acme & Co: [hidden] to [hidden]',
      'The SMS gateway did not answer in time',
      expect.stringContaining('The SMS gateway was not reached')
    ])
  )
  expect(server.output()).not.toContain('sms-secret')
})

it('outlives a mail server that refuses, fails and hangs', async () => {
  let connections = 0
  let serve
  const mail = await listening(createServer((socket) => (connections++, serve(socket))))
  const server = await (await realInstallation({ SMTP_URL: `smtp://${mail.host}` })).start()
  const ask = (number = 0) => outcomeOf(server, `meera${number}@example.com`)

  /** Plays SMTP, with `replies` in place of its usual answer to a command. */
  const smtp = (replies) => (socket) => {
    socket.write('220 ready\r\n')
    createInterface({ input: socket })
      .on('error', () => {})
      .on('line', (line) => {
        const command = /^(EHLO|MAIL|RCPT|DATA|\.$)/.exec(line)?.[0]
        if (command) socket.write(`${{ DATA: '354 go on', ...replies }[command] ?? '250 ok'}\r\n`)
      })
  }

  for (serve of [
    (socket) => socket.end('554 Not you\r\n'),
    smtp({ RCPT: '550 No such mailbox' }),
    smtp({ '.': '451 The disk is full' }),
    (socket) => socket.destroy()
  ]) {
    expect(await ask()).toEqual(NOT_SENT)
  }

  // Half are silent, and half drip a reply that never ends, so that the socket is never idle.
  serve = (socket) => {
    if (connections % 2) return
    socket.write('220 ready\r\n')
    const drip = setInterval(() => socket.write('250-wait\r\n'), 500)
    socket.on('close', () => clearInterval(drip))
  }
  connections = 0
  const hanging = Array.from({ length: 20 }, (_, number) => ask(number + 1))
  await expectToOutlast(hanging, async () => {
    await expect.poll(() => connections).toBe(20)
    await server.anonymous.get('/ready')
    expect(await outcomeOf(server, '9160912345')).toEqual([200, undefined])
  })

  serve = smtp({})
  expect(await ask()).toEqual([200, undefined])
  mail.close()
  expect(await ask()).toEqual(NOT_SENT)
  expect(await server.stop()).toBe(0)
  expect(failuresIn(server).join()).toMatch(/Not you.*No such mailbox.*disk is full.*ECONNREFUSED/s)
})
