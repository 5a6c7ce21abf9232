import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { scheduleLink } from '@/contract/schedules'
import type { Ticket } from '@/contract/tickets/records'
import { openLink } from '@/lib/navigation'

/** From a ticket to the schedule that opened it. */
export const PlannedRow = ({ ticket: { scheduleId } }: { ticket: Ticket }): ReactElement | null =>
  scheduleId ? (
    <Row
      icon="repeat"
      title="Planned work"
      detail="Its next day and earlier turns"
      onPress={() => openLink(scheduleLink(scheduleId))}
    />
  ) : null
