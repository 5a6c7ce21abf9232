import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Waiting } from '@/components/common/QueryState'
import { Text } from '@/components/common/Text'
import { InvitationCard } from '@/components/staff/InvitationCard'
import { formatDay } from '@/contract/time'
import { useBookingsInfiniteQuery } from '@/lib/api/bookings'
import { useMyInvitationsQuery } from '@/lib/api/invitations'
import { openLink } from '@/lib/navigation'

/** Why a tenant cannot report a problem today, and what would change that. */
export function NotLivingThereYet(): ReactElement {
  const invitations = useMyInvitationsQuery()
  const bookings = useBookingsInfiniteQuery({ period: 'upcoming' })
  if (!invitations.data) return <Waiting query={invitations} skeleton="rows" />

  const waiting = invitations.data.items.filter(({ stay }) => stay)
  if (waiting.length > 0) {
    return (
      <>
        <Text variant="heading" role="heading" aria-level={2}>
          First, confirm where you live
        </Text>
        {waiting.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} opensBooking={false} />
        ))}
      </>
    )
  }

  if (!bookings.data) return <Waiting query={bookings} skeleton="rows" />
  const next = bookings.data.pages[0]?.items.find(({ status }) => status === 'confirmed')
  return next ? (
    <EmptyState
      icon="calendar-outline"
      title={`Your stay starts on ${formatDay(next.startDate)}`}
      message={`From that day you can report problems at ${next.property.title}.`}
      action={{ label: 'See the booking', onPress: () => openLink(`/bookings/${next.id}`) }}
    />
  ) : (
    <EmptyState
      icon="home-outline"
      title="You need an active booking"
      message="Already living somewhere? Ask the owner to add you as a resident, by your phone number."
      action={{ label: 'See my bookings', onPress: () => openLink('/bookings') }}
    />
  )
}
