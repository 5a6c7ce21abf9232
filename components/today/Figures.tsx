import type { ReactElement } from 'react'
import { View } from 'react-native'

import { CountTile } from '@/components/bookings/CountTile'
import { IncomeChart } from '@/components/bookings/IncomeChart'
import { OccupancyCard } from '@/components/bookings/OccupancyCard'
import { QueryState } from '@/components/common/QueryState'
import { Section } from '@/components/common/Section'
import { useWaitingVisits } from '@/hooks/visits/useAgenda'
import { useIncomeQuery, useOccupancyQuery } from '@/lib/api/bookings'
import { useTicketCountsQuery } from '@/lib/api/tickets'
import { inboxLink } from '@/lib/tickets/inboxLink'

/** The owner's alone, since it shows money. */
export function Figures(): ReactElement {
  const income = useIncomeQuery()
  const occupancy = useOccupancyQuery()
  const tickets = useTicketCountsQuery().data
  const visits = useWaitingVisits()

  return (
    <Section ruled title="Your figures">
      <View className="flex-row gap-3">
        <CountTile
          label="Pending visits"
          count={visits}
          icon="calendar"
          tone="info"
          link="/requests/visits"
        />
        <CountTile
          label="Open tickets"
          count={tickets?.open}
          alert={tickets?.overdue ? `${tickets.overdue} overdue` : undefined}
          icon="construct"
          tone="warning"
          link={inboxLink({ view: 'open' })}
        />
      </View>
      <QueryState query={income}>
        {({ items }) => (
          <>
            <IncomeChart months={items} />
            <QueryState query={occupancy}>{(shares) => <OccupancyCard {...shares} />}</QueryState>
          </>
        )}
      </QueryState>
    </Section>
  )
}
