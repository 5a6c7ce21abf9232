import type { IconName } from '@/components/common/Icon'
import type { Tone } from '@/constants/theme'
import { isLive, listTimes, otherSide, type VisitSide, type VisitSummary } from '@/contract/visits'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

export interface NewsLine {
  icon: IconName
  text: string
  tone?: Tone
}

export function signalLine(visit: VisitSummary, side: VisitSide): NewsLine | undefined {
  const signal = visit.status === 'confirmed' && visit.signals[otherSide(side)]
  if (!signal) return undefined
  const name = firstName(visit.counterpart.name)
  return signal === 'on_my_way'
    ? { icon: 'walk', tone: 'success', text: `${name} is on the way` }
    : { icon: 'time', tone: 'warning', text: `${name} is running late` }
}

export function moveLine({ status, related }: VisitSummary): NewsLine | undefined {
  if (!related) return undefined
  const time = dayAndTime(related.firstChoice)
  const icon = 'swap-horizontal'
  if (status === 'pending') return { icon, tone: 'accent', text: `In place of ${time}` }
  if (status === 'confirmed') return { icon, tone: 'accent', text: `Asked to move to ${time}` }
  const what = related.status === 'confirmed' ? 'Confirmed' : 'Asked'
  return { icon, tone: 'accent', text: `${what} for ${time}` }
}

export const absenceLines = ({ noShows, counterpart }: VisitSummary, side: VisitSide): NewsLine[] =>
  noShows.map((absent) => ({
    icon: 'person-remove',
    tone: 'danger',
    text:
      absent === side
        ? `${firstName(counterpart.name)} says you did not come`
        : `${firstName(counterpart.name)} did not come`
  }))

export function verdictLine({ feedback }: VisitSummary): NewsLine | undefined {
  if (!feedback) return undefined
  const reason = feedback.reason ? `: “${feedback.reason}”` : ''
  return feedback.interested
    ? { icon: 'heart', tone: 'success', text: `Interested${reason}` }
    : { icon: 'thumbs-down-outline', text: `Not interested${reason}` }
}

function nextStep(visit: VisitSummary): NewsLine | undefined {
  const { needsNewTime, otherTimes, status, feedback, noShows } = visit
  const icon = 'arrow-forward-circle'
  if (needsNewTime && !visit.property.isPaused) {
    const offered = `${plural(otherTimes.length, 'other time')} offered. Tap to take one`
    return { icon, tone: 'info', text: otherTimes.length ? offered : 'See the nearest free times' }
  }
  const isUnrated = status === 'done' && !feedback && !noShows.length
  return isUnrated ? { icon, tone: 'info', text: 'How was it?' } : undefined
}

const offerLine = ({ otherTimes }: VisitSummary): NewsLine | false =>
  otherTimes.length > 0 && {
    icon: 'calendar-outline',
    tone: 'info',
    text: `You offered ${listTimes(otherTimes)}`
  }

function backupLine({ choices }: VisitSummary): NewsLine | undefined {
  const others = choices.slice(1)
  const text = `Or ${others.map(({ start }) => dayAndTime(start)).join(' or ')}`
  return others.length ? { icon: 'layers-outline', text } : undefined
}

/** What a visit's card says besides its time, place and status. */
export const newsOf = (visit: VisitSummary, side: VisitSide): NewsLine[] =>
  [
    signalLine(visit, side),
    backupLine(visit),
    (isLive(visit.status) || visit.needsNewTime || visit.ending === 'moved') && moveLine(visit),
    ...absenceLines(visit, side),
    verdictLine(visit),
    side === 'tenant' ? nextStep(visit) : offerLine(visit)
  ].flatMap((line) => line || [])
