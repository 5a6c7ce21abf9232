import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import type { Ticket } from '@/contract/tickets/records'
import { useNow } from '@/hooks/common/useNow'
import { useCan } from '@/hooks/tickets/useCan'
import { useSetRepairTimeMutation } from '@/lib/api/tickets'
import { comingOffers, formatMoment } from '@/lib/tickets/phrases'

/** For the worker and the team: the resident's other times, each taken in a tap. */
export function OfferedTimes({ ticket }: { ticket: Ticket }): ReactElement | null {
  const now = useNow()
  const can = useCan(ticket)
  const [setRepairTime] = useSetRepairTimeMutation()
  const times = comingOffers(ticket, now)
  if (!can('plan') || !times.length) return null
  return (
    <View role="group" aria-label="Other times" className="gap-2 rounded-2xl bg-warning-soft p-3">
      <Text variant="strong">The tenant asks for another time</Text>
      <Text variant="detail">Tap one to agree</Text>
      {times.map((repairAt) => (
        <Button
          key={repairAt}
          needsNetwork
          variant="outline"
          icon="calendar"
          label={formatMoment(repairAt, now)}
          onPress={() => setRepairTime({ id: ticket.id, repairAt })}
        />
      ))}
    </View>
  )
}
