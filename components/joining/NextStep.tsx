import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Fact } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { joinLinkPath, type Standing } from '@/contract/joining'
import { dayOf, formatDay } from '@/contract/time'
import { useMe } from '@/hooks/common/useMe'
import { useDeclineInvitationMutation } from '@/lib/api/invitations'
import { useJoinBuildingMutation } from '@/lib/api/joining'
import { openLink, replaceLink } from '@/lib/navigation'

import { AskForm } from './AskForm'
import { OwnRequestNote } from './OwnJoinRequests'

type Of<Name> = Extract<Standing, { standing: Name }>

function Listed({ token, stay }: { token: string; stay: Of<'listed'> }): ReactElement {
  const { role } = useMe()
  const [join] = useJoinBuildingMutation()
  const [decline] = useDeclineInvitationMutation()
  return (
    <>
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          You are on the list
        </Text>
        <Fact label="Name" value={stay.name} />
        {!!stay.room && <Fact label="Room" value={stay.room} />}
        <Fact label="From" value={formatDay(stay.startDate)} />
      </Card>
      <Button needsNetwork label="Yes, I live here" onPress={() => join({ token })} />
      <Text variant="detail" className="text-center">
        {`The owner and managers will see that you have joined.${role ? '' : ' This becomes a tenant’s account.'}`}
      </Text>
      <Button
        small
        needsNetwork
        variant="link"
        label="That is not me"
        onPress={() => decline({ id: stay.id })}
      />
    </>
  )
}

function Resident({ startDate }: Of<'resident'>): ReactElement {
  const hasBegun = startDate <= dayOf(new Date())
  return (
    <>
      <Callout
        tone="success"
        icon="checkmark-circle"
        title="You’re in"
        message={
          hasBegun
            ? 'Report problems, follow repairs and read notices under Maintenance.'
            : `Your stay begins on ${formatDay(startDate)}. From then on you can report problems.`
        }
      />
      {hasBegun && <Button label="Report a problem" onPress={() => replaceLink('/tickets/new')} />}
      <Button
        variant="outline"
        label={hasBegun ? 'Go to Maintenance' : 'See your stay'}
        onPress={() => openLink(hasBegun ? '/maintenance' : '/bookings/stays')}
      />
    </>
  )
}

/** What a signed-in person can do with a building's link. */
export function NextStep({ token, mine }: { token: string; mine: Standing }): ReactElement {
  switch (mine.standing) {
    case 'listed':
      return <Listed token={token} stay={mine} />
    case 'resident':
      return <Resident {...mine} />
    case 'unlisted':
      return <AskForm token={token} />
    case 'asked':
      return <OwnRequestNote request={mine.request} clearLabel="Ask again" />
    case 'refused':
      return <Callout tone="warning" title="This link is for residents" message={mine.reason} />
    case 'team':
      return (
        <>
          <Callout
            title="The link works"
            message="You run this building. Its residents confirm their phone here, and join."
          />
          <Button
            variant="outline"
            label="Share or end the link"
            onPress={() => replaceLink(joinLinkPath(mine.propertyId))}
          />
        </>
      )
  }
}
