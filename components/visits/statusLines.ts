import type { IconName } from '@/components/common/Icon'
import type { Tone } from '@/constants/theme'
import { isLive, listTimes, otherSide, type VisitSummary } from '@/contract/visits'
import { isAskedIfComing } from '@/lib/visits/stillComing'
import { dayAndTime } from '@/lib/visits/times'
import { firstName, nameFor, shownBy } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

export interface StatusLine {
  icon: IconName
  text: string
  tone?: Tone
}

/** The latest word on whether the other person is coming. */
export function signalLine(visit: VisitSummary): StatusLine | undefined {
  const { status, side, came, saidComing } = visit
  const name = firstName(visit.counterpart.name)
  if (came) {
    return side === 'owner'
      ? { icon: 'checkmark-circle', tone: 'success', text: `${name} came` }
      : undefined
  }
  if (status !== 'confirmed') return undefined
  const signal = visit.signals[otherSide(side)]
  if (!signal) {
    const text = side === 'owner' ? `${name} is still coming` : 'You said that you are coming'
    return saidComing && { icon: 'thumbs-up', tone: 'success', text }
  }
  return signal === 'on_my_way'
    ? { icon: 'walk', tone: 'success', text: `${name} is on the way` }
    : { icon: 'time', tone: 'warning', text: `${name} is running late` }
}

export function moveLine({ status, related }: VisitSummary): StatusLine | undefined {
  if (!related) return undefined
  const time = dayAndTime(related.firstChoice)
  const icon = 'swap-horizontal'
  if (status === 'pending') return { icon, tone: 'accent', text: `In place of ${time}` }
  if (status === 'confirmed') return { icon, tone: 'accent', text: `Asked to move to ${time}` }
  const what = related.status === 'confirmed' ? 'Confirmed' : 'Asked'
  return { icon, tone: 'accent', text: `${what} for ${time}` }
}

export function noShowLines(visit: VisitSummary): StatusLine[] {
  const { noShows, side, counterpart, hostName } = visit
  const other = firstName(counterpart.name)
  const ownSide = shownBy(visit) ? firstName(hostName) : 'you'
  return noShows.map((absent) => ({
    icon: 'person-remove',
    tone: 'danger',
    text: absent === side ? `${other} says ${ownSide} did not come` : `${other} did not come`
  }))
}

export function hostLine(visit: VisitSummary): StatusLine | undefined {
  const text = !visit.ending && shownBy(visit)
  return text ? { icon: 'key-outline', text } : undefined
}

export function feedbackLine({ feedback }: Pick<VisitSummary, 'feedback'>): StatusLine | undefined {
  if (!feedback) return undefined
  const reason = feedback.reason ? `: “${feedback.reason}”` : ''
  return feedback.interested
    ? { icon: 'heart', tone: 'success', text: `Interested${reason}` }
    : { icon: 'thumbs-down-outline', text: `Not interested${reason}` }
}

function nextStep(visit: VisitSummary): StatusLine | undefined {
  const { needsNewTime, otherTimes, status, feedback, noShows } = visit
  const icon = 'arrow-forward-circle'
  if (needsNewTime && !visit.property.isPaused) {
    const offered = `${plural(otherTimes.length, 'other time')} offered. Tap to take one`
    return { icon, tone: 'info', text: otherTimes.length ? offered : 'See the nearest free times' }
  }
  if (!visit.ending && otherTimes.length) {
    return { icon, tone: 'info', text: 'A new time is proposed. Tap to answer' }
  }
  if (isAskedIfComing(visit, Date.now())) {
    return { icon, tone: 'info', text: 'Still coming? Tap to answer' }
  }
  const isUnrated = status === 'done' && !feedback && !noShows.length
  return isUnrated ? { icon, tone: 'info', text: 'How was it?' } : undefined
}

const offerLine = (
  { otherTimes, ending, endedBy }: VisitSummary,
  readerId: string
): StatusLine | false =>
  otherTimes.length > 0 && {
    icon: 'calendar-outline',
    tone: 'info',
    text: `${ending ? `${nameFor(readerId, endedBy)} offered` : 'Proposed instead:'} ${listTimes(otherTimes)}`
  }

const VIDEO_LINE: StatusLine = { icon: 'videocam', tone: 'info', text: 'Video call' }

function backupLine({ choices }: VisitSummary): StatusLine | undefined {
  const others = choices.slice(1)
  const text = `Or ${others.map(({ start }) => dayAndTime(start)).join(' or ')}`
  return others.length ? { icon: 'layers-outline', text } : undefined
}

/** What a visit's card says besides its time, place and status. */
export const statusLinesOf = (visit: VisitSummary, readerId: string): StatusLine[] =>
  [
    visit.isVideo && VIDEO_LINE,
    hostLine(visit),
    signalLine(visit),
    backupLine(visit),
    (isLive(visit.status) || visit.needsNewTime || visit.ending === 'moved') && moveLine(visit),
    ...noShowLines(visit),
    feedbackLine(visit),
    visit.side === 'tenant' ? nextStep(visit) : offerLine(visit, readerId)
  ].flatMap((line) => line || [])
