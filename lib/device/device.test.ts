import Bugsnag from '@bugsnag/expo'
import Event from '@bugsnag/core/event'

import { reportCrash, startCrashReports } from './crashReports'
import { linkIn } from './incomingLinks'
import { originOfServer } from './serverOrigin'

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }))

describe('crash reports', () => {
  it('are off without a key', () => {
    startCrashReports('')
    reportCrash(new Error('Boom'))
    expect(Bugsnag.start).not.toHaveBeenCalled()
    expect(Bugsnag.notify).not.toHaveBeenCalled()
  })

  it('keep the stack, and no phone number, token or message text', () => {
    startCrashReports('0123456789abcdef0123456789abcdef')
    const secret = '+919160912345 Bearer eyJhbGci see you at six'
    const event = Event.create(new TypeError(secret, { cause: new Error(secret) }), true, undefined)
    event.breadcrumbs = [{ message: secret }]
    event.setUser('1', secret, secret)
    event.addMetadata('anything', { secret })
    Bugsnag.start.mock.calls[0][0].onError(event)

    const report = JSON.stringify(event)
    expect(report).not.toMatch(/9160912345|eyJhbGci|at six/)
    expect(report).toMatch(/TypeError.*device\.test/)
  })
})

it.each([
  ['rentalplatform://tickets/1', '/tickets/1'],
  ['rentalplatform:///requests/visits?x=1', '/requests/visits?x=1'],
  ['exp://192.168.1.20:8081/--/chats/2', '/chats/2'],
  ['https://rent.example/app/bookings/3', '/bookings/3'],
  ['exp://192.168.1.20:8081', null],
  ['rentalplatform://', null],
  ['exp+rental-platform://expo-development-client/?url=http%3A%2F%2F192.168.1.20%3A8081', null],
  ['https://rent.example/elsewhere', null]
])('reads the link in %s', (url, link) => expect(linkIn(url)).toBe(link))

it('looks, in development, for the server on the computer that serves the app', () => {
  expect(originOfServer()).toBe('http://192.168.1.20:3000')
})
