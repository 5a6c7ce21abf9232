import type { ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { MyPayRow } from '@/components/payables/MyPayRow'
import { ResidentsRow } from '@/components/residents/ResidentsRow'
import { PAYABLES_LINK } from '@/contract/payables'
import { SCHEDULES_LINK } from '@/contract/schedules'
import { usePosition } from '@/hooks/common/usePosition'
import { useTeamQuery, WHOLE_TEAM } from '@/lib/api/staff'
import { openLink } from '@/lib/navigation'
import { plural } from '@/utils/text'

function StaffRow(): ReactElement {
  const size = useTeamQuery(WHOLE_TEAM).data?.items.length
  return (
    <Row
      icon="people-outline"
      title="Staff"
      detail={size ? plural(size, 'person', 'people') : 'Repair staff, managers and tradespeople'}
      onPress={() => openLink('/staff')}
    />
  )
}

/** The part of Profile that only an owner or a manager has. */
export function TeamProfileRows(): ReactElement {
  const isOwner = usePosition() === 'owner'
  return (
    <Section ruled title={isOwner ? 'Your business' : 'Your work'} className="gap-1">
      <Rows>
        <Row
          icon="calendar-outline"
          title="Visit availability"
          detail="Weekly hours, blocked dates and notice"
          onPress={() => openLink('/availability')}
        />
        {!isOwner && (
          <Row
            icon="share-outline"
            title="Share a listing"
            detail="Its link, and a sign for the gate"
            onPress={() => openLink('/share-listing')}
          />
        )}
        {isOwner ? (
          <StaffRow />
        ) : (
          <Row
            icon="hammer-outline"
            title="Tradespeople"
            detail="People you call in for repairs"
            onPress={() => openLink('/tradespeople')}
          />
        )}
        <ResidentsRow detail="Who lives where, and who has yet to join" />
        {isOwner ? (
          <Row
            icon="wallet-outline"
            title="To pay"
            detail="What each worker is owed"
            onPress={() => openLink(PAYABLES_LINK)}
          />
        ) : (
          <MyPayRow />
        )}
        <Row
          icon="repeat"
          title="Planned work"
          detail="Jobs that open a ticket on their day"
          onPress={() => openLink(SCHEDULES_LINK)}
        />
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
