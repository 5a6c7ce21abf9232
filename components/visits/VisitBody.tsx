import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { formatPhone } from '@/contract/contacts'
import { can, visitPath, type Visit } from '@/contract/visits'
import { useLink } from '@/hooks/common/useLink'
import { useNow } from '@/hooks/common/useNow'
import { openLink } from '@/lib/navigation'
import { shareCalendarFile } from '@/lib/visits/calendar'
import { sourceLabels } from '@/lib/visits/sources'

import { PrivateNote } from './afterwards/PrivateNote'
import { ChatButton } from './ChatButton'
import { CameButton } from './day/Attendance'
import { HostRow } from './HostRow'
import { NoShowBadge } from './NoShowBadge'
import { NoShowButton } from './NoShowButton'
import { PlaceLine } from './PlaceLine'
import { PlansLine } from './PlansLine'
import { QuickActions } from './QuickActions'
import { SignalButtons } from './SignalButtons'
import { VisitHero } from './VisitHero'
import { VisitHistory } from './VisitHistory'
import { EditVisitor } from './visitors/EditVisitor'
import { EndGuestLink } from './visitors/GuestLink'

function contactLine({
  counterpart,
  status,
  side,
  hostId,
  ownerId,
  source = 'app'
}: Visit): string {
  const hostRole = hostId === ownerId ? 'Owner' : 'Your host'
  const visitorRole = source === 'app' ? 'Tenant' : sourceLabels[source]
  const role = side === 'owner' ? visitorRole : hostRole
  if (counterpart.phone) return `${role} · ${formatPhone(counterpart.phone)}`
  return status === 'pending' ? `${role} · Phone shows once confirmed` : role
}

/** A time that was confirmed and then called off, and may still be in their calendar. */
const mayBeInCalendar = ({ status, wasConfirmed, slotStart }: Visit, now: number): boolean =>
  status === 'cancelled' && wasConfirmed && Date.parse(slotStart) > now

interface Props {
  visit: Visit
  /** What this side should do next. */
  children: ReactNode
}

/** What both sides see of a visit. */
export function VisitBody({ visit, children }: Props): ReactElement {
  const { property, counterpart, status, note, meetingInstructions, earlierNoShows, lastNoShowId } =
    visit
  const { side } = visit
  const now = useNow()
  const isComing = status === 'confirmed'
  const isByLink = !!useLink()
  return (
    <>
      <VisitHero visit={visit} />
      {children}
      {can('signal', side, visit, now) && <SignalButtons visit={visit} />}
      {isComing && <QuickActions visit={visit} />}
      <Card
        onPress={isByLink ? undefined : () => openLink(`/properties/${property.id}`)}
        className="p-3">
        <PlaceLine property={property}>
          <Text variant="detail">
            {[property.address, property.area, property.city].filter(Boolean).join(', ')}
          </Text>
        </PlaceLine>
      </Card>
      {isComing && !!meetingInstructions && (
        <Callout tone="info" icon="flag" title="Where to meet" message={meetingInstructions} />
      )}
      <View className="-mt-2 gap-2">
        <Row
          leading={<Avatar name={counterpart.name} size={44} />}
          title={counterpart.name}
          detail={contactLine(visit)}
          trailing={
            side === 'owner' && visit.isGuest ? (
              <EditVisitor visit={visit} />
            ) : (
              !isComing && !visit.followUp && <ChatButton visit={visit} />
            )
          }
        />
        <PlansLine plans={visit.plans} isOwn={side === 'tenant'} />
        {!!lastNoShowId && (
          <Touchable
            onPress={() => openLink(visitPath(lastNoShowId))}
            className="flex-row items-center gap-1 self-start">
            <View>
              <NoShowBadge count={earlierNoShows} />
            </View>
            <Icon name="chevron-forward" size={16} color="outline" />
          </Touchable>
        )}
        {!!note && (
          <Callout
            tone="neutral"
            icon="chatbox-ellipses-outline"
            title={side === 'tenant' ? 'Your note' : 'Their note'}
            message={note}
          />
        )}
        <PrivateNote visit={visit} />
        {side === 'owner' && <HostRow visit={visit} />}
        {can('markCame', side, visit, now) && <CameButton visit={visit} spelledOut />}
        {!isByLink && <NoShowButton visit={visit} />}
        {side === 'owner' && <EndGuestLink visit={visit} />}
        {mayBeInCalendar(visit, now) && (
          <Button
            small
            needsNetwork
            variant="link"
            label="Update my calendar"
            onPress={() => shareCalendarFile(visit.id)}
          />
        )}
      </View>
      <VisitHistory visit={visit} />
    </>
  )
}
