import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import type { Site } from '@/contract/tickets/records'
import { ticketLink } from '@/contract/tickets/wording'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useSayMeTooMutation } from '@/lib/api/tickets'
import { toast } from '@/lib/toast'

/** Saves a resident from reporting what the owner already knows. */
export function AlreadyReported({ faults }: { faults: Site['commonFaults'] }): ReactElement | null {
  const [sayMeToo] = useSayMeTooMutation()
  const { replaceLink } = useScreenLinks()
  if (faults.length === 0) return null

  async function join(id: string): Promise<void> {
    const mine = await sayMeToo({ id }).unwrap()
    toast.success('You will hear of every step')
    replaceLink(ticketLink(mine.id))
  }

  return (
    <View className="gap-2 rounded-2xl bg-info-soft p-3">
      <Text variant="label" tone="info" role="heading" aria-level={2}>
        Already reported here
      </Text>
      {faults.map(({ id, title, myTicketId }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Text className="flex-1 font-medium">{title}</Text>
          <Button
            small
            needsNetwork={!myTicketId}
            variant="outline"
            label={myTicketId ? 'Following' : 'Me too'}
            spokenLabel={`${myTicketId ? 'Following' : 'Me too'}: ${title}`}
            onPress={() => (myTicketId ? replaceLink(ticketLink(myTicketId)) : join(id))}
          />
        </View>
      ))}
    </View>
  )
}
