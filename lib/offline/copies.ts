import AsyncStorage from '@react-native-async-storage/async-storage'
import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import noop from 'lodash/noop'
import sumBy from 'lodash/sumBy'
import throttle from 'lodash/throttle'

// RTK Query drops an unwatched answer as soon as it is stale. Offline, stale beats nothing, so the
// last answer to each query is also kept here, to be read when the server cannot be reached.

const STORAGE_KEY = 'offline-copies'

/** Android reads at most 2 MB in one value, and a character of an Indian script takes 3 bytes. */
export const MAX_CHARACTERS = 600_000

type Copy = [cacheKey: string, json: string]

let owner: string | null = null
/** Oldest first. */
let copies = new Map<string, string>()

/** Read from disk at the start, and not asked for since. */
let fromLastRun = new Set<string>()

const sizeOf = (some: Copy[]): number => sumBy(some, ([key, json]) => key.length + json.length)
const queryName = ([cacheKey]: Copy): string => cacheKey.split('(')[0] ?? ''

/** The query that holds the most gives up its oldest, so searching never pushes out a booking. */
function trim(): void {
  while (sizeOf([...copies]) > MAX_CHARACTERS) {
    const [oldest] = maxBy(Object.values(groupBy([...copies], queryName)), sizeOf) ?? []
    copies.delete(oldest?.[0] ?? '')
  }
}

// A full disk costs only the offline copy, so it is not worth interrupting anyone for.
const persist = throttle((): void => {
  const pairs = [...copies].map(([key, json]) => `[${JSON.stringify(key)},${json}]`)
  AsyncStorage.setItem(STORAGE_KEY, `{"owner":"${owner}","copies":[${pairs}]}`).catch(noop)
}, 250)

export function readCopy(cacheKey: string): unknown {
  const json = copies.get(cacheKey)
  return json && JSON.parse(json)
}

/** A copy that an earlier run of the app left, and only the first time that it is asked for. */
export const takeCopyFromLastRun = (cacheKey: string): unknown =>
  fromLastRun.delete(cacheKey) && readCopy(cacheKey)

export function keepCopy(cacheKey: string, answer: unknown): void {
  if (!owner) return
  copies.delete(cacheKey)
  copies.set(cacheKey, JSON.stringify(answer))
  trim()
  persist()
}

export function dropCopy(cacheKey: string): void {
  if (copies.delete(cacheKey)) persist()
}

export async function openCopies(userId: string): Promise<void> {
  const saved: { owner: string; copies: [string, unknown][] } | null = await AsyncStorage.getItem(
    STORAGE_KEY
  )
    .then((stored) => JSON.parse(stored ?? 'null'))
    .catch(() => null)
  const own = saved?.owner === userId ? saved.copies : []
  owner = userId
  copies = new Map(own.map(([key, answer]) => [key, JSON.stringify(answer)]))
  fromLastRun = new Set(copies.keys())
}

export function dropAllCopies(): void {
  copies.clear()
  persist()
}

export async function eraseCopies(): Promise<void> {
  owner = null
  copies.clear()
  persist.cancel()
  await AsyncStorage.removeItem(STORAGE_KEY)
}
