import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { IconTile } from '@/components/common/Icon'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { Ticket, TicketEvent, TicketPhoto } from '@/contract/tickets/records'
import type { EventKind } from '@/contract/tickets/terms'
import { headlineOf } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { formatMoment } from '@/lib/tickets/phrases'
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

interface EntryProps {
  event: TicketEvent
  photos: TicketPhoto[]
  isLast: boolean
  now: number
}

function Entry({ event, photos, isLast, now }: EntryProps): ReactElement {
  const me = useMe()
  const { kind, actorId, actorName, note } = event
  const { icon, tone } = kind === 'status' ? STATUS_LOOKS[event.toStatus] : LOOKS[kind]
  const actor = actorId === me.id ? 'You' : actorId ? actorName || 'Deleted account' : 'Automatic'
  const when = formatMoment(event.at, now)
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile name={icon} tone={tone} size={32} className="rounded-full" />
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={cn('flex-1 gap-2', !isLast && 'pb-5')}>
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="label">{kind === 'note' ? actor : headlineOf(event)}</Text>
            <Text variant="caption">{kind === 'note' ? when : `${actor} · ${when}`}</Text>
          </View>
          {event.private && <Badge label="Private" icon="lock-closed" />}
        </View>
        {!!note && (
          <View
            className={cn(
              'max-w-full self-start rounded-xl rounded-tl-none px-3 py-2',
              event.private ? 'bg-warning-soft' : 'bg-surface'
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

/** Newest first, so that what has just happened needs the least scrolling. */
export function Timeline({ ticket: { events, photos } }: { ticket: Ticket }): ReactElement {
  const now = useNow()
  return (
    <Section ruled title="Timeline">
      <View role="list" aria-label="Timeline">
        {[...events].reverse().map((event) => (
          <Entry
            key={event.id}
            event={event}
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
