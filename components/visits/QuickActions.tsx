import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Visit } from '@/contract/visits'
import { useAction } from '@/hooks/common/useAction'
import { useOnline } from '@/hooks/common/useOnline'
import { useVisitChat } from '@/hooks/visits/useVisitChat'
import { callPhone, openDirections, openWhatsApp } from '@/lib/device/otherApps'
import { shareCalendarFile } from '@/lib/visits/calendar'

interface TileProps {
  icon: IconName
  label: string
  onPress: () => unknown
  disabled?: boolean
}

const Tile = ({ icon, label, onPress, disabled }: TileProps): ReactElement => (
  <Touchable
    disabled={disabled}
    onPress={useAction(onPress).run}
    className="flex-1 items-center gap-1 rounded-2xl border border-line py-3">
    <Icon name={icon} size={22} />
    <Text variant="caption" numberOfLines={1} className="font-semibold text-ink">
      {label}
    </Text>
  </Touchable>
)

/** For a confirmed visit. Directions and Call work offline. */
export function QuickActions({ visit }: { visit: Visit }): ReactElement {
  const { id, property, counterpart, side } = visit
  const { phone } = counterpart
  const isOffline = !useOnline()
  const chat = useVisitChat(visit)
  return (
    <View className="flex-row gap-2">
      {!visit.isVideo && (
        <Tile icon="navigate" label="Directions" onPress={() => openDirections(property)} />
      )}
      {visit.isVideo && side === 'owner' && !!phone && (
        <Tile icon="logo-whatsapp" label="WhatsApp" onPress={() => openWhatsApp(phone)} />
      )}
      {!!phone && <Tile icon="call" label="Call" onPress={() => callPhone(phone)} />}
      {chat && (
        <Tile icon="chatbubble" label={chat.label} disabled={isOffline} onPress={chat.open} />
      )}
      <Tile
        icon="calendar"
        label="Calendar"
        disabled={isOffline}
        onPress={() => shareCalendarFile(id)}
      />
    </View>
  )
}
