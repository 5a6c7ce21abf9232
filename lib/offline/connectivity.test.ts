import { Platform } from 'react-native'

import { MINUTE, SECOND } from '@/contract/time'

// NetInfo's own code runs here, over a stand-in for its native half.
jest.unmock('@react-native-community/netinfo')

let network
let answer
let connectivity
let changes
let emitter
let appState

const wait = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds)
const up = async () => ({ status: 200 })
const down = () => Promise.reject(new TypeError('Network request failed'))
const silent = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject))

/** Android adds its own verdict, which is whether it could reach Google. iOS has none. */
const networkWith = ({ isConnected = true, isValidated = isConnected, type = 'wifi' }) => ({
  type: isConnected ? type : 'none',
  isConnected,
  ...(Platform.OS === 'android' && { isInternetReachable: isValidated })
})

async function start(firstAnswer, firstNetwork = {}) {
  const { AppState, DeviceEventEmitter, NativeModules } = jest.requireActual('react-native')
  appState = AppState
  emitter = DeviceEventEmitter
  network = networkWith(firstNetwork)
  answer = firstAnswer
  Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => network })
  global.fetch = jest.fn((...request) => answer(...request))
  connectivity = jest.requireActual('./connectivity')
  changes = []
  connectivity.onlineChanged.listen((online) => changes.push(online))
  connectivity.watchConnectivity()
  await wait(0)
}

function join(next) {
  network = networkWith(next)
  emitter.emit('netInfo.networkStatusDidChange', network)
  return wait(0)
}

/** As when calls and the socket keep failing. */
async function keepFailing(seconds) {
  for (let second = 0; second < seconds; second++) {
    connectivity.recheckConnection()
    await wait(SECOND)
  }
}

beforeEach(() => {
  jest.resetModules()
  jest.useFakeTimers()
})
afterEach(() => {
  jest.clearAllTimers()
  jest.useRealTimers()
})

it.each([
  ['down', down],
  ['silent', silent]
])('stays offline while the server is %s, and comes back by itself', async (_name, failing) => {
  await start(failing)
  await keepFailing(60)
  expect(changes).toEqual([false])
  answer = up
  await wait(20 * SECOND)
  expect(changes).toEqual([false, true])
})

it('stays online on Wi-Fi that reaches the server but not the internet', async () => {
  await start(up, { isValidated: false })
  await keepFailing(10)
  expect(changes).toEqual([])
})

it('counts an error from the server as an answer', async () => {
  await start(async () => ({ status: 503 }))
  expect(changes).toEqual([])
})

it('asks only our server, once a minute, and so notices it going', async () => {
  await start(up)
  await wait(2.5 * MINUTE)
  expect(fetch.mock.calls.map(([url]) => url)).toEqual(
    Array(3).fill('http://localhost:3000/health')
  )
  answer = down
  await wait(MINUTE)
  expect(changes).toEqual([false])
})

it('follows flight mode at once, whatever an earlier probe says afterwards', async () => {
  let answerLate
  await start(() => new Promise((resolve) => (answerLate = resolve)))
  await join({ isConnected: false })
  answerLate({ status: 200 })
  await wait(5 * MINUTE)
  expect([changes, fetch.mock.calls.length]).toEqual([[false], 1])

  answer = up
  await join({ isConnected: true })
  expect(changes).toEqual([false, true])
})

it.each([
  ['a move to mobile data', () => join({ type: 'cellular' })],
  ['the app’s sleep', () => appState.addEventListener.mock.lastCall[1]('active')]
])('does not go offline over a probe that was stranded by %s', async (_name, strand) => {
  await start(silent)
  answer = up
  await strand()
  await wait(30 * SECOND)
  expect([changes, fetch.mock.calls.length]).toEqual([[], 2])
})
