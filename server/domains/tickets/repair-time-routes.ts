import { setRepairTime } from '@/contract/tickets/endpoints'
import * as calls from '@/contract/tickets/repair-times'

import { route, transactionRoute } from '../../http/route'
import { acting } from './acting'
import { acceptTime, offerTimes, repairCalendarFile, scheduleRepair } from './repair-times'

export const repairTimeRoutes = [
  transactionRoute(setRepairTime, acting(scheduleRepair)),
  transactionRoute(calls.acceptRepairTime, acting(acceptTime)),
  transactionRoute(calls.offerRepairTimes, acting(offerTimes)),
  route(calls.getRepairCalendar, async (ctx, { actor, params, reply }) => {
    const file = await repairCalendarFile(ctx, actor, params.id)
    reply.header('content-disposition', 'attachment; filename="repair.ics"')
    return file
  })
]
