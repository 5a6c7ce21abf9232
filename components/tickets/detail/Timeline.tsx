import sortBy from 'lodash/sortBy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { IconTile } from '@/components/common/Icon'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { LinkedEvent, Ticket, TicketEvent, TicketPhoto } from '@/contract/tickets/records'
import type { EventKind, TicketStatus } from '@/contract/tickets/terms'
import { headlineOf, holdUpLabel, placeLabel } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { formatMoment } from '@/lib/tickets/phrases'
import { namesAmong } from '@/lib/tickets/readers'
import { cn } from '@/utils/classes'

import { STATUS_LOOKS, type Look } from '../looks'

const LOOKS: Record<Exclude<EventKind, 'status'>, Look> = {
  reassigned: { icon: 'swap-horizontal', tone: 'info' },
  note: { icon: 'chatbubble', tone: 'neutral' },
  triaged: { icon: 'alarm', tone: 'neutral' },
  waiting: { icon: 'pause-circle', tone: 'warning' },
  repair_time: { icon: 'calendar', tone: 'info' },
  costs: { icon: 'wallet', tone: 'neutral' },
  grouped: { icon: 'people', tone: 'info' },
  ungrouped: { icon: 'person', tone: 'neutral' },
  rated: { icon: 'star', tone: 'warning' },
  not_fixed: { icon: 'thumbs-down', tone: 'danger' },
  edited: { icon: 'create', tone: 'neutral' }
}

/** The fault's own photos stand at the top of the screen. */
const STAGES = [
  { stage: 'progress', label: 'Photo' },
  { stage: 'before', label: 'Before' },
  { stage: 'after', label: 'After' }
] as const

function EventPhotos({ photos }: { photos: TicketPhoto[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {STAGES.map(({ stage, label }) => {
        const taken = photos.filter((photo) => photo.stage === stage)
        return (
          taken.length > 0 && (
            <View key={stage} className="max-w-full gap-1">
              <PhotoStrip photos={taken} label={label} size={96} />
              {stage !== 'progress' && <Text variant="caption">{label}</Text>}
            </View>
          )
        )
      })}
    </View>
  )
}

type AnyEvent = TicketEvent | LinkedEvent

interface EntryProps {
  event: AnyEvent
  headline: string
  photos: TicketPhoto[]
  isLast: boolean
  now: number
}

function Entry({ event, headline, photos, isLast, now }: EntryProps): ReactElement {
  const me = useMe()
  const { kind, actorId, actorName, note } = event
  const { icon, tone } = kind === 'status' ? STATUS_LOOKS[event.toStatus] : LOOKS[kind]
  const actor = actorId === me.id ? 'You' : actorId ? actorName || 'Deleted account' : 'Automatic'
  const isPrivate = event.private || event.privateNote
  const caption = [
    kind !== 'note' && actor,
    'ticketNumber' in event && placeLabel(`#${event.ticketNumber}`, event.room),
    formatMoment(event.at, now)
  ]
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile name={icon} tone={tone} size={32} className="rounded-full" />
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={cn('flex-1 gap-2', !isLast && 'pb-5')}>
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="label">{kind === 'note' ? actor : headline}</Text>
            <Text variant="caption">{caption.filter(Boolean).join(' · ')}</Text>
          </View>
          {isPrivate && (
            <Badge label={event.private ? 'Private' : 'Private note'} icon="lock-closed" />
          )}
        </View>
        {!!note && (
          <View
            className={cn(
              'max-w-full self-start rounded-xl rounded-tl-none px-3 py-2',
              isPrivate ? 'bg-warning-soft' : 'bg-surface'
            )}>
            <Text selectable className="text-[15px] leading-5">
              {note}
            </Text>
          </View>
        )}
        {photos.length > 0 && <EventPhotos photos={photos} />}
      </View>
    </View>
  )
}

interface HistoryProps {
  title: string
  /** Oldest first. */
  events: AnyEvent[]
  photos: TicketPhoto[]
  describe?: (event: AnyEvent) => string
}

/** Newest first, so that what has just happened needs the least scrolling. */
function History({ title, events, photos, describe = headlineOf }: HistoryProps): ReactElement {
  const now = useNow()
  return (
    <Section ruled title={title}>
      <View role="list" aria-label={title}>
        {[...events].reverse().map((event) => (
          <Entry
            key={event.id}
            event={event}
            headline={describe(event)}
            photos={photos.filter(
              ({ eventId, stage }) => eventId === event.id && stage !== 'fault'
            )}
            isLast={event === events[0]}
            now={now}
          />
        ))}
      </View>
    </Section>
  )
}

const REPORT_HEADLINES: Partial<Record<TicketStatus, string>> = {
  submitted: 'Reported',
  cancelled: 'Report cancelled'
}

/** A group's has what was said on its reports woven in. */
export function Timeline({ ticket }: { ticket: Ticket }): ReactElement {
  const { id, events, photos, fromReports = { events: [], photos: [] } } = ticket

  function describe(event: AnyEvent): string {
    const { reportIds, waitingUntil } = event.details
    if (reportIds)
      return holdUpLabel('tenant', waitingUntil, namesAmong(ticket, reportIds) || 'a resident')
    const isReportsMove = event.ticketId !== id && event.kind === 'status'
    return (isReportsMove && REPORT_HEADLINES[event.toStatus]) || headlineOf(event)
  }

  return (
    <History
      title="Timeline"
      events={sortBy(
        [...fromReports.events, ...events.map((event, position) => ({ ...event, position }))],
        'position'
      )}
      photos={[...photos, ...fromReports.photos]}
      describe={describe}
    />
  )
}

export function EarlierAttempts({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { earlierAttempts, followUpOfId } = ticket
  // The complaint that opened this ticket stands at the top of the screen.
  const events = earlierAttempts?.events.filter(
    ({ kind, ticketId }) => kind !== 'not_fixed' || ticketId !== followUpOfId
  )
  if (!earlierAttempts || !events?.length) return null
  return <History title="What was tried" events={events} photos={earlierAttempts.photos} />
}
