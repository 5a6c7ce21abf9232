import type { Change, Topic } from '@/contract/realtime'
import { createSignal } from '@/lib/signal'

// Changes are numbered as the device hears of them, and a copy notes the number at which it was
// asked for. Unlike the time, that order holds when the phone's clock is reset.

export interface ChangeLog {
  latest: number
  byTopic: Partial<Record<Topic, number>>
}

let log: ChangeLog = { latest: 0, byTopic: {} }
let runStart = 0

export const changeNoted = createSignal<Change>()

export const changeLog = (): ChangeLog => log

export function noteChange(change: Change): void {
  log.byTopic[change.topic] = ++log.latest
  changeNoted.emit(change)
}

export const hasChangedSince = (asOf: number, topics: Topic[]): boolean =>
  topics.some((topic) => (log.byTopic[topic] ?? 0) > asOf)

/** Whatever changed while the app was closed went unheard. */
export const isFromEarlierRun = (asOf: number): boolean => asOf < runStart

export function resumeChangeLog({ latest, byTopic }: ChangeLog = { latest: 0, byTopic: {} }): void {
  runStart = latest + 1
  log = { latest: runStart, byTopic }
}
