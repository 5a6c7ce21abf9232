import Bugsnag from '@bugsnag/expo'
import Event from '@bugsnag/core/event'
import * as Notifications from 'expo-notifications'

import appConfig from '@/app.config'
import { HOUR } from '@/contract/time'

import { reportCrash, startCrashReports } from './crashReports'
import { linkIn } from './incomingLinks'
import { clearReminders, setReminders } from './reminders'
import { originOfServer } from './serverOrigin'

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }))
jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (config) => config }))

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
  ['https://rent.example/elsewhere', null]
])('reads the link in %s', (url, link) => expect(linkIn(url)).toBe(link))

it('replaces only its own reminders, and leaves out past ones', async () => {
  const reminder = (title, hours) => ({
    title,
    body: '',
    link: '/',
    at: new Date(Date.now() + hours * HOUR)
  })
  const scheduled = async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => content.title)
  void setReminders('repairs', [reminder('Repair', 1)])
  void setReminders('visits', [reminder('Old visit', 1)])
  await setReminders('visits', [reminder('Past visit', -1), reminder('New visit', 2)])
  expect(await scheduled()).toEqual(['Repair', 'New visit'])
  await clearReminders()
  expect(await scheduled()).toEqual([])
})

describe('the server’s address', () => {
  const build = (server, more = {}) => {
    const settings = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: server, ...more }
    return () => appConfig({}, settings)
  }

  it('is, in development, the computer that serves the app', () => {
    expect(originOfServer()).toBe('http://192.168.1.20:3000')
  })

  it.each(['http://rent.example', 'http://localhost.rent.example', 'rent.example'])(
    'cannot be %s in a release build',
    (server) => expect(build(server)).toThrow('needs an https:// server')
  )

  it.each([
    ['https://rent.example', {}],
    ['http://127.0.0.1:3000', {}],
    ['http://192.168.1.20:3000', { DEMO_BUILD: '1' }],
    ['http://192.168.1.20:3000', { NODE_ENV: 'development' }]
  ])('can be %s with %j', (server, more) => expect(build(server, more)).not.toThrow())
})
