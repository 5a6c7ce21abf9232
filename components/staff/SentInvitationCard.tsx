import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { formatPhone } from '@/contract/contacts'
import type { SentInvitation } from '@/contract/invitations'
import { formatInIndia } from '@/contract/time'
import { useWithdrawInvitationMutation } from '@/lib/api/invitations'
import { toast } from '@/lib/toast'

import { shareInvitation } from './invitationMessage'
import { describeTrades } from './trades'

export function SentInvitationCard({ invitation }: { invitation: SentInvitation }): ReactElement {
  const { id, name, phone, trades, expiresAt } = invitation
  const [withdrawInvitation] = useWithdrawInvitationMutation()

  async function withdraw(): Promise<void> {
    await withdrawInvitation({ id }).unwrap()
    toast.success('Invitation withdrawn')
  }

  return (
    <Card
      className="gap-1"
      actions={
        <ButtonRow>
          <Button
            small
            needsNetwork
            variant="soft"
            label="Withdraw"
            spokenLabel={`Withdraw ${name}’s invitation`}
            onPress={withdraw}
          />
          <Button
            small
            variant="outline"
            icon="share-outline"
            label="Share"
            spokenLabel={`Share ${name}’s invitation`}
            onPress={() => shareInvitation(invitation)}
          />
        </ButtonRow>
      }>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        <Text variant="caption">Expires {formatInIndia(expiresAt, 'D MMM')}</Text>
      </View>
      <IconLine icon="call-outline" text={formatPhone(phone)} />
      <IconLine icon="construct-outline" text={describeTrades(trades)} />
    </Card>
  )
}
