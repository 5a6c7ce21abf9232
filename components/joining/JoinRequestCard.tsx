import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Button, ButtonRow } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { Card } from '@/components/common/Card'
import { IconLine, Row } from '@/components/common/Row'
import { formatPhone } from '@/contract/contacts'
import type { JoinRequest } from '@/contract/joining'
import { placeLabel } from '@/contract/tickets/wording'
import { formatAgo } from '@/utils/time'

interface Props {
  request: JoinRequest
  onApprove: () => void
  onDecline: () => void
}

export function JoinRequestCard({ request, onApprove, onDecline }: Props): ReactElement {
  const { name, phone, room, propertyTitle, createdAt } = request
  return (
    <Card
      className="gap-1 pt-2"
      actions={
        <ButtonRow>
          <Button
            small
            needsNetwork
            variant="outline"
            label="Decline"
            spokenLabel={`Decline ${name}`}
            onPress={onDecline}
          />
          <Button
            small
            needsNetwork
            label="Approve"
            spokenLabel={`Approve ${name}`}
            onPress={onApprove}
          />
        </ButtonRow>
      }>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={formatPhone(phone)}
        trailing={<CallButton name={name} phone={phone} />}
      />
      <IconLine icon="home-outline" text={placeLabel(propertyTitle, room)} />
      <IconLine icon="time-outline" text={formatAgo(createdAt)} />
    </Card>
  )
}
