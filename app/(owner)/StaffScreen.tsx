import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryState } from '@/components/common/QueryState'
import { Rows } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { AssignmentRules } from '@/components/staff/AssignmentRules'
import { InviteStaffSheet } from '@/components/staff/InviteStaffSheet'
import { SentInvitationCard } from '@/components/staff/SentInvitationCard'
import { StaffMemberRow } from '@/components/staff/StaffMemberRow'
import { QuoteLimitsRow } from '@/components/tickets/quotes/QuoteLimitsRow'
import { TradespeopleSection } from '@/components/tradespeople/TradespeopleSection'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useSentInvitationsInfiniteQuery } from '@/lib/api/invitations'
import { useTradespeopleQuery } from '@/lib/api/jobs'
import { useTeamQuery, WHOLE_TEAM } from '@/lib/api/staff'

export default function StaffScreen(): ReactElement {
  const inviting = useDisclosure()
  const teamQuery = useTeamQuery(WHOLE_TEAM)
  const sent = useSentInvitationsInfiniteQuery({ kind: 'staff', ...WHOLE_TEAM })
  const outsiders = useTradespeopleQuery()
  const invited = sent.data?.pages[0]?.items ?? []

  return (
    <Screen
      title="Staff"
      className="gap-5"
      onRefresh={() => Promise.all([teamQuery.refetch(), sent.refetch(), outsiders.refetch()])}
      offlineReason="Reconnect to change your staff."
      footer={
        <Button needsNetwork icon="person-add" label="Invite staff" onPress={inviting.open} />
      }>
      <QueryState query={teamQuery} skeleton="rows">
        {({ items: team }) => (
          <>
            {team.length + invited.length === 0 && !sent.isLoading && (
              <EmptyState
                icon="people-outline"
                title="No staff yet"
                message="Invite your caretaker or handyman by phone number, then give them tickets or make them a manager."
              />
            )}
            {team.length > 0 && (
              <Section title="Your team" className="gap-1">
                <Text variant="detail">
                  Tap someone to set their trades or make them a manager.
                </Text>
                <Rows>
                  {team.map((member) => (
                    <StaffMemberRow key={member.id} member={member} />
                  ))}
                </Rows>
              </Section>
            )}
            {invited.length > 0 && (
              <Section ruled={team.length > 0} title="Yet to accept">
                {invited.map((invitation) => (
                  <SentInvitationCard key={invitation.id} invitation={invitation} />
                ))}
              </Section>
            )}
            <TradespeopleSection title="Tradespeople" />
            {team.length + (outsiders.data?.items.length ?? 0) > 0 && <QuoteLimitsRow />}
            {team.length > 0 && <AssignmentRules team={team} />}
          </>
        )}
      </QueryState>
      <InviteStaffSheet {...inviting} />
    </Screen>
  )
}
