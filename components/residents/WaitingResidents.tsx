import type { ReactElement } from 'react'

import { EndlessList } from '@/components/common/EndlessList'
import { Row } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { SentInvitationCard } from '@/components/staff/SentInvitationCard'
import { MAX_PAGE_SIZE } from '@/contract/paging'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useSentInvitationsInfiniteQuery } from '@/lib/api/invitations'

/** One row, however many wait, which opens the list. */
export function WaitingResidents({ propertyId }: { propertyId?: string }): ReactElement {
  const sheet = useDisclosure()
  const query = useSentInvitationsInfiniteQuery({
    kind: 'resident',
    propertyId,
    limit: MAX_PAGE_SIZE
  })
  const waiting = query.data?.pages.flatMap((page) => page.items) ?? []
  const names = waiting
    .slice(0, 2)
    .map(({ name }) => name)
    .join(', ')
  const others =
    waiting.length > 2 ? ` and ${waiting.length - 2}${query.hasNextPage ? '+' : ''} more` : ''

  return (
    <>
      {waiting.length > 0 && (
        <Row
          icon="hourglass-outline"
          tone="warning"
          title="Yet to accept"
          detail={names + others}
          onPress={sheet.open}
        />
      )}
      <Sheet {...sheet} fill title="Yet to accept" subtitle="A bed is taken only once they accept.">
        <EndlessList
          query={query}
          renderItem={(invitation) => (
            <SentInvitationCard key={invitation.id} invitation={invitation} />
          )}
          empty={{
            icon: 'checkmark-done-outline',
            title: 'No one is waiting',
            message: 'Residents who accepted are among your bookings.'
          }}
        />
      </Sheet>
    </>
  )
}
