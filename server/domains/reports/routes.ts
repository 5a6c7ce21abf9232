import { exportMaintenanceReport, getMaintenanceReport, reportFileName } from '@/contract/reports'
import { monthOf } from '@/contract/time'

import { route, type Domain } from '../../http/route'
import { toCsv } from './csv'
import { reportOn } from './service'

export const reports: Domain = {
  routes: [
    route(getMaintenanceReport, (ctx, { actor, query }) =>
      reportOn(ctx, actor, query.month ?? monthOf(ctx.clock.now()))
    ),

    route(exportMaintenanceReport, async (ctx, { actor, query, reply }) => {
      const report = await reportOn(ctx, actor, query.month ?? monthOf(ctx.clock.now()))
      reply.header('content-disposition', `attachment; filename="${reportFileName(report.month)}"`)
      return toCsv(report, report.jobs)
    })
  ]
}
