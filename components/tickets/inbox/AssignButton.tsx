import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { TicketSummary } from '@/contract/tickets/records'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'

interface Props {
  ticket: TicketSummary
  /** Absent when the ticket cannot change hands, which leaves only the name. */
  onPress?: () => void
}

/** The first of the two taps that assign a ticket. */
export function AssignButton({ ticket, onPress }: Props): ReactElement | null {
  const me = useMe()
  const online = useOnline()
  const { number, assigneeId, assigneeName } = ticket
  if (assigneeName === null) {
    return onPress ? (
      <Button
        small
        needsNetwork
        icon="person-add"
        label="Assign"
        spokenLabel={`Assign #${number}`}
        onPress={onPress}
        className="px-4"
      />
    ) : null
  }
  const who = (
    <>
      <Avatar name={assigneeName} size={28} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {assigneeId === me.id ? 'You' : assigneeName}
      </Text>
    </>
  )
  const layout = 'min-h-11 flex-row items-center gap-1.5'
  return onPress && online ? (
    <Touchable
      aria-label={`Reassign #${number}, now with ${assigneeName}`}
      onPress={onPress}
      className={layout}>
      {who}
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  ) : (
    <View className={layout}>{who}</View>
  )
}
