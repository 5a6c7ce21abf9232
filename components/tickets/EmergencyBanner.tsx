import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import { placeLabel, roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useEmergenciesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { inboxLink } from '@/lib/tickets/inboxLink'

import { AcknowledgeButton } from './AcknowledgeButton'

/** The emergency that has waited longest. A dozen reports of one burst pipe take one tap. */
export function EmergencyBanner(): ReactElement | null {
  const [ticket, ...others] = useEmergenciesQuery().data?.items ?? []
  if (!ticket) return null

  const { propertyId, category, side } = ticket
  const alike = others.filter(
    (each) => each.propertyId === propertyId && each.category === category
  )
  const heading = alike.length
    ? `${alike.length + 1} ${CATEGORY_LABELS[category].toLowerCase()} emergencies`
    : `Emergency${others.length ? ` 1 of ${others.length + 1}` : ''}`
  const listOfThem = side === 'team' ? inboxLink({ propertyId }) : '/tasks'
  const fault = ticket.title ?? ticket.description
  const place = placeLabel(ticket.propertyTitle, ticket.room)
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-danger px-4 py-1.5">
      <Touchable
        aria-label={`${heading}: ${fault}, ${place}`}
        onPress={() => openLink(alike.length ? listOfThem : ticketLink(ticket.id))}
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
      <AcknowledgeButton key={ticket.id} small variant="soft" ticket={ticket} alike={alike} />
    </View>
  )
}
