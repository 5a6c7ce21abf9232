import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

import fc from 'fast-check'
import { afterAll, beforeAll, expect, it } from 'vitest'

import { readSettings } from '../../settings'
import { sendSms, SmsRefused } from './send'
import { smsSettings } from './settings'

const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' }

let received
let answer = [200, '']
const gateway = createServer(async (request, response) => {
  const { method, headers, url } = request
  received = { method, headers, url: new URL(url, 'http://gateway'), body: await text(request) }
  if (!answer) return response.destroy()
  response.writeHead(answer[0], { location: '/elsewhere' }).end(answer[1])
})
beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => void gateway.close())

async function send({ path = '/', reply = [200, ''], ...given } = {}) {
  answer = reply
  const SMS_URL = `http://127.0.0.1:${gateway.address().port}${path}`
  const settings = readSettings(smsSettings, { SMS_URL, ...given })
  await sendSms(settings, '+919160912345', '012345', new AbortController().signal)
  return received
}

it('posts `to`, `code` and `text` as JSON unless told otherwise', async () => {
  const { method, headers, body } = await send({ SMS_AUTHORIZATION: 'Bearer key' })
  expect({ method, ...headers }).toMatchObject({
    method: 'POST',
    'content-type': 'application/json',
    authorization: 'Bearer key'
  })
  expect(JSON.parse(body)).toEqual({
    to: '+919160912345',
    code: '012345',
    text: '012345 is your Rental Platform code. It works for 5 minutes. Do not share it with anyone.'
  })
})

it('takes the method, the headers and each form of the number from the settings', async () => {
  const { method, headers, url, body } = await send({
    path: '/send/{national}?to={to}',
    SMS_METHOD: 'put',
    SMS_HEADERS: '{"X-Key":"abc"}',
    SMS_BODY: '{"recipients":[{"mobile":"{digits}","otp":"{code}"}]}'
  })
  expect([method, headers['x-key'], url.pathname, url.searchParams.get('to'), body]).toEqual([
    'PUT',
    'abc',
    '/send/9160912345',
    '+919160912345',
    '{"recipients":[{"mobile":"919160912345","otp":"012345"}]}'
  ])
})

it('delivers any wording unchanged, in JSON, a form or the query', async () => {
  const words = fc.string({ unit: fc.constantFrom(...'a "\\\n&=+%#?$<कोड😀') })
  await fc.assert(
    fc.asyncProperty(words, async (middle) => {
      const SMS_TEXT = `{code}${middle}.`
      const inJson = await send({ SMS_TEXT })
      const SMS_HEADERS = JSON.stringify(FORM)
      const inForm = await send({ SMS_TEXT, SMS_HEADERS, SMS_BODY: 'text={text}&to={to}' })
      const inQuery = await send({ SMS_TEXT, SMS_METHOD: 'GET', path: '/?text={text}&to={to}' })
      expect([
        JSON.parse(inJson.body).text,
        new URLSearchParams(inForm.body).get('text'),
        inQuery.url.searchParams.get('text')
      ]).toEqual(Array(3).fill(`012345${middle}.`))
    }),
    { numRuns: 30 }
  )
})

it('believes a 200 only when its body passes the success test', async () => {
  const SMS_SUCCESS = '"status":\\s*"success"'
  await send({ SMS_SUCCESS, reply: [200, '{"status": "success"}'] })
  const failure = await send({ SMS_SUCCESS, reply: [200, 'No credit'] }).catch((error) => error)
  expect(failure.message).toBe('The SMS gateway answered 200: No credit')
  expect(failure).not.toBeInstanceOf(SmsRefused)
})

it.each([[null], [[504, '']]])('cannot tell whether a text went out after %j', async (reply) => {
  const failure = await send({ reply }).catch((error) => error)
  expect(failure.constructor).toBe(Error)
})

it.each([302, 401, 500])('takes a %i as a refusal, whatever its body says', async (status) => {
  await expect(send({ SMS_SUCCESS: 'ok', reply: [status, 'ok'] })).rejects.toThrow(SmsRefused)
  expect(received.url.pathname).toBe('/')
})
