import type { ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { AddResidentRow } from '@/components/residents/ResidentsPanel'
import { useTeamQuery, WHOLE_TEAM } from '@/lib/api/staff'
import { openLink } from '@/lib/navigation'
import { plural } from '@/utils/text'

/** The part of Profile that only an owner has. */
export function OwnerProfileRows(): ReactElement {
  const size = useTeamQuery(WHOLE_TEAM).data?.items.length
  return (
    <Section ruled title="Your business" className="gap-1">
      <Rows>
        <Row
          icon="calendar-outline"
          title="Visit availability"
          detail="Weekly hours, blocked dates and notice"
          onPress={() => openLink('/availability')}
        />
        <Row
          icon="people-outline"
          title="Staff"
          detail={size ? plural(size, 'person', 'people') : 'The people who do your repairs'}
          onPress={() => openLink('/staff')}
        />
        <AddResidentRow />
        <Row
          icon="bar-chart-outline"
          title="Maintenance report"
          detail="Tickets, costs and ratings by month"
          onPress={() => openLink('/reports/maintenance')}
        />
      </Rows>
    </Section>
  )
}
