import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { IconTile } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { formatPhone } from '@/contract/contacts'
import type { ReceivedInvitation } from '@/contract/invitations'
import { placeLabel } from '@/contract/tickets/wording'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useAcceptInvitationMutation, useDeclineInvitationMutation } from '@/lib/api/invitations'
import { datesOfStay } from '@/lib/residents/wording'
import { toast } from '@/lib/toast'

import { describeTrades } from './trades'

interface Props {
  invitation: ReceivedInvitation
  /** False where the person came to do something that accepting lets them do. */
  opensBooking?: boolean
}

export function InvitationCard({ invitation, opensBooking = true }: Props): ReactElement {
  const { id, ownerName, ownerPhone, trades, stay, obstacle } = invitation
  const { role } = useMe()
  const { openLink } = useScreenLinks()
  const roleChange = useDisclosure()
  const declining = useDisclosure()
  const [acceptInvitation] = useAcceptInvitationMutation()
  const [decline] = useDeclineInvitationMutation()
  const losesRole = role !== null && !stay

  async function accept(): Promise<void> {
    const { bookingId } = await acceptInvitation({ id }).unwrap()
    if (bookingId && opensBooking) openLink(`/bookings/${bookingId}`)
    toast.success(stay ? 'Your stay is confirmed' : `You joined ${ownerName}’s staff`)
  }

  return (
    <Card
      actions={
        <ButtonRow>
          <Button
            small
            needsNetwork
            variant="outline"
            label={stay ? 'I don’t live here' : 'Decline'}
            onPress={declining.open}
          />
          <Button
            small
            needsNetwork
            label="Accept"
            disabled={!!obstacle}
            onPress={losesRole ? roleChange.open : accept}
          />
        </ButtonRow>
      }>
      <View className="flex-row items-center gap-3 pb-1">
        <IconTile name={stay ? 'home' : 'construct'} tone="info" size={44} />
        <Text variant="strong" className="flex-1">
          {ownerName} {stay ? 'added you as a resident' : 'invited you to join their staff'}
        </Text>
      </View>
      {stay && (
        <IconLine icon="location-outline" text={placeLabel(stay.propertyTitle, stay.room)} />
      )}
      {stay && <IconLine icon="calendar-outline" text={datesOfStay(stay)} />}
      {trades.length > 0 && <IconLine icon="hammer-outline" text={describeTrades(trades)} />}
      {!!ownerPhone && <IconLine icon="call-outline" text={formatPhone(ownerPhone)} />}
      {obstacle ? (
        <Callout tone="warning" message={obstacle} />
      ) : (
        <Text className="text-sm">
          {stay
            ? 'Accept to report repairs here. There is nothing to pay in the app.'
            : 'Accept to get their repair jobs in My Tasks.'}
        </Text>
      )}

      <ConfirmDialog
        {...roleChange}
        needsNetwork
        title="Switch to a staff account?"
        message={`You will see only the jobs that ${ownerName} gives you, and no longer your ${role} tabs. Only they can switch you back.`}
        confirmLabel="Join staff"
        onConfirm={accept}
      />
      <ConfirmDialog
        {...declining}
        danger
        needsNetwork
        title={stay ? 'Not your home?' : 'Decline this invitation?'}
        message={`${ownerName} will be told, and can ${stay ? 'check the number' : 'invite you again'}.`}
        confirmLabel={stay ? 'Tell them' : 'Yes, decline'}
        onConfirm={() => decline({ id })}
      />
    </Card>
  )
}
