import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryState } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { PendingInvitations } from '@/components/staff/PendingInvitations'
import { useMyInvitationsQuery } from '@/lib/api/invitations'

export default function InvitationsScreen(): ReactElement {
  const query = useMyInvitationsQuery()
  return (
    <Screen title="Invitations" onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            <PendingInvitations />
          ) : (
            <EmptyState
              icon="mail-open-outline"
              title="No invitations"
              message="When an owner adds your phone number as a resident or as staff, you can answer here."
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
