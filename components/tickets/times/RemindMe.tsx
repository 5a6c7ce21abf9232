import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { Ticket } from '@/contract/tickets/records'
import { getRepairCalendar } from '@/contract/tickets/repair-times'
import { isOpen } from '@/contract/tickets/rules'
import { useLink } from '@/hooks/common/useLink'
import { useNow } from '@/hooks/common/useNow'
import { call } from '@/lib/api/call'
import { shareFile } from '@/lib/device/share'
import { inFront } from '@/lib/links/front'

async function shareCalendarFile(id: string): Promise<void> {
  const content = await call(getRepairCalendar, { id }, inFront().caller)
  await shareFile({ name: 'repair.ics', mimeType: 'text/calendar', content })
}

/** Nothing is sent to someone who holds only a link, so their own calendar reminds them. */
export function RemindMe({
  ticket: { id, status, repairAt }
}: {
  ticket: Ticket
}): ReactElement | null {
  const [link, now] = [useLink(), useNow()]
  if (!link || !isOpen(status) || !repairAt || Date.parse(repairAt) <= now) return null
  return (
    <Button
      needsNetwork
      variant="soft"
      icon="alarm"
      label="Remind me"
      onPress={() => shareCalendarFile(id)}
    />
  )
}
