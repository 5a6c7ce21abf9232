import { getVisitCalendar } from '@/contract/visits'
import { call } from '@/lib/api/call'
import { shareFile } from '@/lib/device/share'

export async function shareCalendarFile(id: string): Promise<void> {
  const content = await call(getVisitCalendar, { id })
  await shareFile({ name: 'visit.ics', mimeType: 'text/calendar', content })
}
