import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { InvitationKind } from '@/contract/invitations'
import { useMe } from '@/hooks/common/useMe'
import { useMyInvitationsQuery } from '@/lib/api/invitations'

import { InvitationCard } from './InvitationCard'

/** The invitations that wait for this person's phone. It takes no room when there are none. */
export function PendingInvitations({ kind }: { kind?: InvitationKind }): ReactElement | null {
  const { role } = useMe()
  const { data } = useMyInvitationsQuery()
  const waiting = data?.items.filter((each) => !kind || each.kind === kind)
  if (!waiting?.length) return null
  return (
    <View className="gap-3">
      {waiting.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {!role && (
        <Text variant="detail" className="pt-2 text-center">
          Or set up an account without it
        </Text>
      )}
    </View>
  )
}
