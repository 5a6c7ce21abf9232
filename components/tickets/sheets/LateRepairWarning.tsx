import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { isRepairLate } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'
import { formatMoment } from '@/lib/tickets/phrases'

export function LateRepairWarning(times: Parameters<typeof isRepairLate>[0]): ReactElement | null {
  const now = useNow()
  if (!times.repairAt || !isRepairLate(times)) return null
  return (
    <Callout
      tone="warning"
      title="The repair is after the due time"
      message={`Due: ${formatMoment(times.dueAt, now)}\nRepair: ${formatMoment(times.repairAt, now)}`}
    />
  )
}
