import { getVisitCalendar } from '@/contract/visits'
import { call } from '@/lib/api/call'
import { shareFile } from '@/lib/device/share'
import { inFront } from '@/lib/links/front'

export async function shareCalendarFile(id: string): Promise<void> {
  const content = await call(getVisitCalendar, { id }, inFront().caller)
  await shareFile({ name: 'visit.ics', mimeType: 'text/calendar', content })
}
