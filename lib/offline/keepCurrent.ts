import debounce from 'lodash/debounce'
import omit from 'lodash/omit'
import uniqBy from 'lodash/uniqBy'

import { listConversations, type Conversation } from '@/contract/chat'
import type { Endpoint } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import type { Change, Topic } from '@/contract/realtime'
import type { Position } from '@/contract/rights'
import { MINUTE, SECOND } from '@/contract/time'
import { send } from '@/lib/api/call'
import { isGone } from '@/lib/api/errors'
import { readAhead } from '@/lib/chat/threads'

import { changeLog, changeNoted, hasChangedSince, isFromEarlierRun } from './changes'
import { isOnline } from './connectivity'
import {
  copiedArgs,
  copiesDropped,
  copyAsOf,
  dropCopy,
  keepCopy,
  readCopy,
  readForCopy
} from './copies'
import { currentKindsOf, type CurrentKind, type RecordRule, type Row } from './currentLists'

/** Of each kind. */
const MAX_RECORDS = 50
export const MAX_THREADS = 10

/** Long enough for an open screen to read what changed, which then is not read twice. */
const PAUSE_AFTER_CHANGE = 0.5 * SECOND
const LONGEST_WAIT = 5 * SECOND
const CHECK_EVERY = MINUTE
/** A change that names no record, such as a reconnect, has each one read at most this often. */
export const REREAD_AFTER = 5 * MINUTE

/** What is known of one current record. It is read while `readAsOf` is behind `changedAsOf`. */
interface Tracked {
  row?: string
  changedAsOf: number
  readAsOf: number
  readAt: number
}

/** A cover's url is signed afresh on every read. */
const fingerprintOf = (row: Row): string => JSON.stringify(omit(row, 'cover'))

/** A copy that says "confirmed" or "open" must not outlive its place among the current rows. */
function dropClosedRecords(
  { endpoint, isCurrent }: RecordRule,
  pages: Page<Row>[],
  asOf: number
): void {
  const rows = pages.flatMap(({ items }) => items)
  // Current rows come first, so the pages hold them all once they reach one that is not.
  const holdsAll = pages.every(({ items, nextCursor }) => !nextCursor || !items.every(isCurrent))
  if (!holdsAll) return
  for (const args of copiedArgs(endpoint)) {
    const copy = copyAsOf(endpoint, args) < asOf && (readCopy(endpoint, args) as Row | undefined)
    if (!copy || !isCurrent(copy)) continue
    if (!rows.some((row) => row.id === copy.id && isCurrent(row))) dropCopy(endpoint, args)
  }
}

/**
 * Keeps a person's current bookings, visits, tickets and chats on the device, opened or not, until
 * the result is called. It makes one call at a time, and only for what has changed.
 */
export function keepCurrent(position: Position): () => void {
  let trackedIn: Partial<Record<Topic, Map<string, Tracked>>> = {}
  const topicChangedAsOf: Partial<Record<Topic, number>> = {}
  let isRunning = false
  let runsAgain = false
  let isStopped = false
  let drops = 0

  const canRead = (): boolean => !isStopped && isOnline()

  /** False when the server did not answer. The next refresh then asks again. */
  async function read(endpoint: Endpoint, args: object): Promise<boolean> {
    if (!canRead()) return false
    const dropsBefore = drops
    try {
      const answer = await readForCopy(endpoint, args, () => send(endpoint, args))
      // An answer that was on its way may have been read under rights that have since been lost.
      if (!isStopped && drops === dropsBefore) keepCopy(endpoint, args, answer)
      return true
    } catch (error) {
      if (isGone(error)) dropCopy(endpoint, args)
      return isGone(error)
    }
  }

  async function keepLists({ topic, list, views }: CurrentKind): Promise<void> {
    for (const args of views) {
      const asOf = copyAsOf(list, args)
      if (isFromEarlierRun(asOf) || hasChangedSince(asOf, [topic])) await read(list, args)
    }
  }

  function track(topic: Topic, row: Row, listAsOf: number): Tracked {
    const tracked = trackedIn[topic]?.get(row.id) ?? {
      changedAsOf: 0,
      readAsOf: -1,
      readAt: Date.now()
    }
    const isDueAgain = Date.now() - tracked.readAt >= REREAD_AFTER
    const changedAsOf = Math.max(
      tracked.changedAsOf,
      tracked.row === fingerprintOf(row) ? 0 : listAsOf,
      isDueAgain ? (topicChangedAsOf[topic] ?? 0) : 0
    )
    return { ...tracked, row: fingerprintOf(row), changedAsOf }
  }

  async function keepRecords({ topic, list, views, record }: CurrentKind): Promise<void> {
    const listAsOf = Math.min(...views.map((args) => copyAsOf(list, args)))
    if (!record || isFromEarlierRun(listAsOf)) return
    const pages = views.map((args) => readCopy(list, args) as Page<Row>)
    dropClosedRecords(record, pages, listAsOf)
    const rows = uniqBy(
      pages.flatMap(({ items }) => items),
      'id'
    ).filter(record.isCurrent)
    const all = new Map(
      rows.slice(0, MAX_RECORDS).map((row) => [row.id, track(topic, row, listAsOf)])
    )
    trackedIn[topic] = all

    for (const [id, tracked] of all) {
      // A copy that was dropped for lack of room counts as read, or it would be read for ever.
      if (Math.max(copyAsOf(record.endpoint, { id }), tracked.readAsOf) >= tracked.changedAsOf)
        continue
      const readAsOf = changeLog().latest
      if (!(await read(record.endpoint, { id }))) return
      Object.assign(tracked, { readAsOf, readAt: Date.now() })
    }
  }

  async function keepThreads(): Promise<void> {
    const page = readCopy(listConversations, {}) as Page<Conversation> | undefined
    for (const conversation of page?.items.slice(0, MAX_THREADS) ?? []) {
      if (canRead()) await readAhead(conversation)
    }
  }

  async function refresh(): Promise<void> {
    if (isRunning) return void (runsAgain = true)
    if (!canRead()) return
    isRunning = true
    runsAgain = false
    try {
      const kinds = currentKindsOf[position]()
      for (const kind of kinds) await keepLists(kind)
      for (const kind of kinds) await keepRecords(kind)
      await keepThreads()
    } finally {
      isRunning = false
    }
    if (runsAgain) refreshSoon()
  }
  const refreshSoon = debounce(() => void refresh(), PAUSE_AFTER_CHANGE, { maxWait: LONGEST_WAIT })

  const stopListening = changeNoted.listen(({ topic, id }: Change) => {
    const tracked = id && trackedIn[topic]?.get(id)
    if (tracked) tracked.changedAsOf = changeLog().latest
    if (!id) topicChangedAsOf[topic] = changeLog().latest
    refreshSoon()
  })
  const stopWatchingDrops = copiesDropped.listen(() => {
    drops++
    trackedIn = {}
    refreshSoon()
  })
  const checking = setInterval(refreshSoon, CHECK_EVERY)
  void refresh()

  return () => {
    isStopped = true
    stopListening()
    stopWatchingDrops()
    clearInterval(checking)
    refreshSoon.cancel()
  }
}
