import { dayOf, formatDayAndTime, formatTime, type Instant } from '../time'
import type { ReminderKind, VisitSide } from './rules'

/** "Sat 9 Jan, 10:00 am or 11:30 am or Sun 10 Jan, 9:00 am" */
export const listTimes = (times: Instant[]): string =>
  times
    .map((time, index) => {
      const previous = times[index - 1]
      return previous && dayOf(previous) === dayOf(time) ? formatTime(time) : formatDayAndTime(time)
    })
    .join(' or ')

interface Reminded {
  start: Instant
  title: string
  name: string
  isVideo?: boolean
  /** A host gets one reminder for all who come together. */
  groupSize?: number
}

/** The same words reach the in-app list and the phone's own notification. */
export function reminderText(
  kind: ReminderKind,
  side: VisitSide,
  { start, title, name, isVideo, groupSize = 1 }: Reminded
): { title: string; body: string } {
  const time = `${formatTime(start)} IST`
  if (kind === 'check') {
    const plan = isVideo ? `will ring you to show ${title}` : `expects you at ${title}`
    return { title: 'Still coming?', body: `${name} ${plan} at ${time}. Tap to answer.` }
  }
  const who = groupSize > 1 ? `${groupSize} visitors are` : `${name} is`
  const bodies = isVideo
    ? {
        owner: `Ring ${name} to show ${title} by video.`,
        tenant: `${name} will ring you to show ${title} by video.`
      }
    : { owner: `${who} coming to see ${title}.`, tenant: `${name} will show you ${title}.` }
  const what = isVideo ? 'Video call' : 'Visit'
  return {
    title: kind === 'day' ? `${what} tomorrow at ${time}` : `${what} soon, at ${time}`,
    body: bodies[side]
  }
}
