import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Badge, type BadgeProps } from '@/components/common/Badge'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { formatRupees } from '@/contract/money'
import { dayOf } from '@/contract/time'
import { visitPath } from '@/contract/visits'
import type { VisitedHome } from '@/contract/visits/afterwards'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { kindOf, rentUnitOf } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'
import { formatNearDay } from '@/utils/time'

import { PrivateNoteSheet } from './PrivateNoteSheet'

function verdictLook({ feedback }: VisitedHome): BadgeProps {
  if (!feedback) return { label: 'How was it?', tone: 'info' }
  return feedback.interested
    ? { label: 'Interested', tone: 'success', icon: 'heart' }
    : { label: 'Not interested' }
}

function statusOf({ terms, property }: VisitedHome): string {
  if (!terms) return 'No longer listed'
  return property.isPaused ? 'Unavailable now' : kindOf(terms)
}

interface CellProps {
  label: string
  onPress?: () => void
  children: ReactNode
}

function Cell({ label, onPress, children }: CellProps): ReactElement {
  const Box = onPress ? Touchable : View
  return (
    <Box onPress={onPress} className="gap-0.5 border-t border-line px-3 py-2">
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
      {children}
    </Box>
  )
}

const Line = ({ children }: { children: string }): ReactElement => (
  <Text variant="strong" numberOfLines={1}>
    {children}
  </Text>
)

/** Every cell above the note has a fixed number of lines, which keeps the columns level. */
export function HomeColumn({ home, width }: { home: VisitedHome; width: number }): ReactElement {
  const { id, propertyId, property, terms, slotStart, feedback, privateNote } = home
  const noteSheet = useDisclosure()
  return (
    <View
      role="group"
      aria-label={property.title}
      className="overflow-hidden rounded-2xl border border-line"
      style={{ width }}>
      <Touchable onPress={() => openLink(terms ? `/properties/${propertyId}` : visitPath(id))}>
        <Photo photo={property.cover} label="" className="h-28" />
        <View className="gap-0.5 px-3 py-2">
          <Text variant="label" numberOfLines={2} className="min-h-10">
            {property.title}
          </Text>
          <Text
            variant="caption"
            numberOfLines={1}
            tone={property.isPaused ? 'warning' : undefined}>
            {statusOf(home)}
          </Text>
        </View>
      </Touchable>
      <Cell label={`Rent${terms ? rentUnitOf(terms) : ''}`}>
        <Line>{terms ? formatRupees(terms.rentMonthly) : '–'}</Line>
      </Cell>
      <Cell label="Deposit">
        <Line>{terms ? formatRupees(terms.deposit) : '–'}</Line>
      </Cell>
      <Cell label="Area">
        <Line>{property.area ?? property.city}</Line>
      </Cell>
      <Cell
        label={`${home.isVideo ? 'By video' : 'Verdict'} · ${formatNearDay(dayOf(slotStart))}`}
        onPress={() => openLink(visitPath(id))}>
        <Badge {...verdictLook(home)} />
        <Text variant="detail" numberOfLines={1}>
          {feedback?.reason ?? '\u00a0'}
        </Text>
      </Cell>
      <Cell label="Private note" onPress={noteSheet.open}>
        <Text className={privateNote ? 'text-sm' : 'text-sm font-semibold text-link'}>
          {privateNote ?? 'Add a note'}
        </Text>
      </Cell>
      <PrivateNoteSheet visit={{ id, privateNote, side: 'tenant' }} {...noteSheet} />
    </View>
  )
}
