import sortBy from 'lodash/sortBy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { IconTile } from '@/components/common/Icon'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { Ticket, TicketPhoto, TimelineEntry } from '@/contract/tickets/records'
import type { EventKind, TicketStatus } from '@/contract/tickets/terms'
import { headlineOf, waitingLabel, placeLabel } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useEarlierEntries, type EarlierEntries } from '@/hooks/tickets/useEarlierEntries'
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
  time_accepted: { icon: 'thumbs-up', tone: 'success' },
  times_offered: { icon: 'calendar', tone: 'warning' },
  quoted: { icon: 'pricetag', tone: 'warning' },
  quote_approved: { icon: 'pricetag', tone: 'success' },
  quote_declined: { icon: 'pricetag', tone: 'danger' },
  costs: { icon: 'wallet', tone: 'neutral' },
  grouped: { icon: 'people', tone: 'info' },
  ungrouped: { icon: 'person', tone: 'neutral' },
  rated: { icon: 'star', tone: 'warning' },
  not_fixed: { icon: 'thumbs-down', tone: 'danger' },
  acknowledged: { icon: 'eye', tone: 'success' },
  opened: { icon: 'eye', tone: 'neutral' },
  accepted: { icon: 'thumbs-up', tone: 'success' },
  turned_down: { icon: 'hand-left', tone: 'danger' },
  on_my_way: { icon: 'bicycle', tone: 'info' },
  number_shared: { icon: 'call', tone: 'neutral' },
  link_withdrawn: { icon: 'unlink', tone: 'neutral' },
  edited: { icon: 'create', tone: 'neutral' }
}

const NAMING_THEIR_ACTOR: EventKind[] = [
  'note',
  'acknowledged',
  'opened',
  'accepted',
  'turned_down',
  'on_my_way'
]

/** The fault's own photos stand at the top of the screen. */
const STAGES = [
  { stage: 'progress', label: 'Photo' },
  { stage: 'before', label: 'Before' },
  { stage: 'after', label: 'After' },
  { stage: 'bill', label: 'Bill' }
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

interface EntryProps {
  event: TimelineEntry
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
  const byline = event.details.recorded
    ? `Recorded for ${event.assigneeName} by ${actorId === me.id ? 'you' : actor}`
    : !NAMING_THEIR_ACTOR.includes(kind) && !event.details.logged && actor
  const caption = [
    byline,
    event.ticketNumber && placeLabel(`#${event.ticketNumber}`, event.room ?? null),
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

interface HistoryProps extends EarlierEntries {
  title: string
  describe?: (event: TimelineEntry) => string
}

/** Newest first, so that what has just happened needs the least scrolling. */
function History({
  title,
  items,
  photos,
  describe = headlineOf,
  ...earlier
}: HistoryProps): ReactElement {
  const now = useNow()
  return (
    <Section ruled title={title}>
      <View role="list" aria-label={title}>
        {items.map((event) => (
          <Entry
            key={event.id}
            event={event}
            headline={describe(event)}
            photos={photos.filter(
              ({ eventId, stage }) => eventId === event.id && stage !== 'fault'
            )}
            isLast={event === items.at(-1)}
            now={now}
          />
        ))}
      </View>
      {earlier.hasEarlier && (
        <Button
          small
          needsNetwork
          variant="outline"
          label={earlier.hasFailed ? 'Retry earlier entries' : 'Show earlier'}
          loading={earlier.isLoading}
          onPress={earlier.showEarlier}
        />
      )}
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
  const own = events.map((event, position) => ({ ...event, position }))
  const entries = useEarlierEntries(id, 'ticket', {
    items: sortBy([...fromReports.events, ...own], 'position').reverse(),
    photos: [...photos, ...fromReports.photos],
    hasEarlier: !!ticket.earlierCursor
  })

  // The wait that a quote brings is for residents. Whoever sees the quote has been told already.
  const items = ticket.quotes?.length
    ? entries.items.filter(({ kind, actorId }) => kind !== 'waiting' || actorId)
    : entries.items

  function describe(event: TimelineEntry): string {
    const { reportIds, waitingUntil } = event.details
    if (reportIds)
      return waitingLabel('tenant', waitingUntil, namesAmong(ticket, reportIds) || 'a resident')
    const isReportsMove = event.ticketId !== id && event.kind === 'status' && !event.details.logged
    return (isReportsMove && REPORT_HEADLINES[event.toStatus]) || headlineOf(event)
  }

  return <History title="Timeline" {...entries} items={items} describe={describe} />
}

export function EarlierAttempts({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { events = [], photos = [], earlierCursor } = ticket.earlierAttempts ?? {}
  const entries = useEarlierEntries(ticket.id, 'earlier_attempts', {
    items: [...events].reverse(),
    photos,
    hasEarlier: !!earlierCursor
  })
  // The complaint that opened this ticket stands at the top of the screen.
  const items = entries.items.filter(
    ({ kind, ticketId }) => kind !== 'not_fixed' || ticketId !== ticket.followUpOfId
  )
  return items.length ? <History title="What was tried" {...entries} items={items} /> : null
}
