import AsyncStorage from '@react-native-async-storage/async-storage'
import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import noop from 'lodash/noop'
import sumBy from 'lodash/sumBy'
import throttle from 'lodash/throttle'

import type { Endpoint } from '@/contract/endpoint'
import { createSignal } from '@/lib/signal'

import { changeLog, changeNoted, resumeChangeLog, type ChangeLog } from './changes'
import { shapeOf } from './shapes'

// RTK Query drops an unwatched answer as soon as it is stale. Offline, stale beats nothing, so the
// last answer to each call is also kept here, to be read when the server cannot be reached.

const STORAGE_KEY = 'offline-copies'
/** Of `Saved` itself. Each answer in it is versioned by its own `shape`. */
const VERSION = 1

/** Android reads at most 2 MB in one value, and a character of an Indian script takes 3 bytes. */
export const MAX_CHARACTERS = 600_000

interface Saved {
  version: number
  /** The id of the person who read them. */
  owner: string
  changes: ChangeLog
  copies: [key: string, shape: number, asOf: number, answer: unknown][]
}

type Entry = [key: string, copy: { shape: number; json: string }]

let userIdOfCopies: string | null = null
/** Oldest first. */
let copies = new Map<Entry[0], Entry[1]>()
/** The latest change heard of when each copy was last asked of the server. */
let readAsOf = new Map<string, number>()

export const copiesDropped = createSignal()

const keyOf = ({ path }: Endpoint, args: unknown): string =>
  `${path} ${JSON.stringify(args ?? {}, Object.keys(args ?? {}).sort())}`
const pathOf = ([key]: Entry): string => key.slice(0, key.indexOf(' '))
const sizeOf = (some: Entry[]): number => sumBy(some, ([key, { json }]) => key.length + json.length)

function remove(key: string): boolean {
  readAsOf.delete(key)
  return copies.delete(key)
}

/** The call that holds the most gives up its oldest, so searching never pushes out a booking. */
function trim(): void {
  while (sizeOf([...copies]) > MAX_CHARACTERS) {
    const [oldest] = maxBy(Object.values(groupBy([...copies], pathOf)), sizeOf) ?? []
    remove(oldest?.[0] ?? '')
  }
}

// A full disk costs only the offline copy, so it is not worth interrupting anyone for.
const persist = throttle((): void => {
  if (!userIdOfCopies) return
  const rows = [...copies].map(
    ([key, { shape, json }]) =>
      `[${JSON.stringify(key)},${shape},${readAsOf.get(key) ?? 0},${json}]`
  )
  const head = JSON.stringify({
    version: VERSION,
    owner: userIdOfCopies,
    changes: changeLog()
  }).slice(0, -1)
  AsyncStorage.setItem(STORAGE_KEY, `${head},"copies":[${rows}]}`).catch(noop)
}, 250)

changeNoted.listen(persist)

/** A copy that another version of the app kept in another shape counts as missing. */
function jsonAt(endpoint: Endpoint, key: string): string | undefined {
  const copy = copies.get(key)
  return copy && copy.shape === shapeOf(endpoint) ? copy.json : undefined
}

export function readCopy(endpoint: Endpoint, args: unknown): unknown {
  const json = jsonAt(endpoint, keyOf(endpoint, args))
  return json && JSON.parse(json)
}

/** The latest change that a copy is known to include, or -1 when there is no copy. */
export function copyAsOf(endpoint: Endpoint, args: unknown): number {
  const key = keyOf(endpoint, args)
  return jsonAt(endpoint, key) ? (readAsOf.get(key) ?? 0) : -1
}

/** The arguments of each copy of one call. */
export const copiedArgs = ({ path }: Endpoint): unknown[] =>
  [...copies]
    .filter((entry) => pathOf(entry) === path)
    .map(([key]) => JSON.parse(key.slice(path.length)))

export function keepCopy(endpoint: Endpoint, args: unknown, answer: unknown): void {
  if (!userIdOfCopies) return
  const key = keyOf(endpoint, args)
  copies.delete(key)
  copies.set(key, { shape: shapeOf(endpoint), json: JSON.stringify(answer) })
  trim()
  persist()
}

/** Asks the server for what will be a copy, and notes which changes its answer includes. */
export async function readForCopy<Answer>(
  endpoint: Endpoint,
  args: unknown,
  ask: () => Promise<Answer>
): Promise<Answer> {
  const { latest } = changeLog()
  const answer = await ask()
  readAsOf.set(keyOf(endpoint, args), latest)
  return answer
}

export function dropCopy(endpoint: Endpoint, args: unknown): void {
  if (remove(keyOf(endpoint, args))) persist()
}

export async function openCopies(userId: string): Promise<void> {
  const saved: Saved | null = await AsyncStorage.getItem(STORAGE_KEY)
    .then((stored) => JSON.parse(stored ?? 'null'))
    .catch(() => null)
  const own = saved?.version === VERSION && saved.owner === userId ? saved : undefined
  const rows = own?.copies ?? []
  userIdOfCopies = userId
  copies = new Map(
    rows.map(([key, shape, , answer]) => [key, { shape, json: JSON.stringify(answer) }])
  )
  readAsOf = new Map(rows.map(([key, , asOf]) => [key, asOf]))
  resumeChangeLog(own?.changes)
}

export function dropAllCopies(): void {
  copies.clear()
  readAsOf.clear()
  persist()
  persist.flush()
  copiesDropped.emit()
}

export async function eraseCopies(): Promise<void> {
  userIdOfCopies = null
  dropAllCopies()
  persist.cancel()
  await AsyncStorage.removeItem(STORAGE_KEY)
}
