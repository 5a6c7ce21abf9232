import type { ReactElement } from 'react'
import { View } from 'react-native'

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
        className="max-w-full"
      />
    ) : null
  }
  const who = (
    <Text variant="label" numberOfLines={2} className="shrink text-right leading-4">
      {assigneeId === me.id ? 'You' : assigneeName}
    </Text>
  )
  const layout = 'min-h-11 max-w-full flex-row items-center justify-end gap-1'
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
