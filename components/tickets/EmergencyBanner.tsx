import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { placeLabel, roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useEmergenciesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

import { AcknowledgeButton } from './AcknowledgeButton'

/** The emergency that has waited longest for someone to acknowledge it. */
export function EmergencyBanner(): ReactElement | null {
  const waiting = useEmergenciesQuery().data?.items ?? []
  const [ticket] = waiting
  if (!ticket) return null

  const heading = waiting.length > 1 ? `Emergency 1 of ${waiting.length}` : 'Emergency'
  const fault = ticket.title ?? ticket.description
  const place = placeLabel(ticket.propertyTitle, ticket.room)
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-danger px-4 py-1.5">
      <Touchable
        aria-label={`${heading}: ${fault}, ${place}`}
        onPress={() => openLink(ticketLink(ticket.id))}
        className="flex-1 flex-row items-center gap-2">
        <Icon name="warning" size={20} color="white" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} className="text-white">
            {fault}
          </Text>
          <Text variant="caption" numberOfLines={1} className="text-white">
            {[heading, ticket.room && roomLabel(ticket.room), ticket.propertyTitle]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </Touchable>
      <AcknowledgeButton key={ticket.id} small variant="soft" ticket={ticket} />
    </View>
  )
}
