import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconTile } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import { formatMoment } from '@/lib/tickets/phrases'

import { EmergencyPanel } from './EmergencyPanel'

function Delivery({ ticket }: { ticket: Ticket }): ReactElement {
  const now = useNow()
  const online = useOnline()
  const { createdAt, textedAt, acknowledgedAt, acknowledgedByName } = ticket
  const seen = acknowledgedByName ? `Seen by ${acknowledgedByName}` : 'Seen'
  const unseen = online ? 'Sent, but not seen yet' : 'Sent. Reconnect to know if it was seen'
  return (
    <View className="gap-2 rounded-2xl border border-line p-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          name={acknowledgedAt ? 'checkmark-done' : 'paper-plane'}
          tone={acknowledgedAt ? 'success' : 'warning'}
        />
        <View role="status" className="flex-1">
          <Text variant="strong">{acknowledgedAt ? seen : unseen}</Text>
          <Text variant="detail">{formatMoment(acknowledgedAt ?? createdAt, now)}</Text>
        </View>
      </View>
      {!acknowledgedAt && !!textedAt && (
        <IconLine
          icon="chatbox-outline"
          text={`Also sent by SMS: ${formatMoment(textedAt, now)}`}
        />
      )}
    </View>
  )
}

/** On a resident's open emergency: whether anyone has seen it, and whom to call. */
export function ResidentEmergency({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { side, urgency, status, description, emergencyContacts } = ticket
  if (side !== 'tenant' || urgency !== 'emergency' || !isOpen(status)) return null
  return (
    <>
      <Delivery ticket={ticket} />
      <EmergencyPanel description={description} contacts={emergencyContacts} />
    </>
  )
}
