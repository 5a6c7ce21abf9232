import { exportMaintenanceReport, getMaintenanceReport, reportFileName } from '@/contract/reports'
import { shareFile } from '@/lib/device/share'

import { api, read } from './base'
import { call } from './call'

export const { useMaintenanceReportQuery } = api.injectEndpoints({
  endpoints: (build) => ({ maintenanceReport: read(build, getMaintenanceReport, 'ticket') })
})

export async function shareMaintenanceReport(month: string): Promise<void> {
  const csv = await call(exportMaintenanceReport, { month })
  // Reading a reply as text may drop its byte order mark, without which Excel garbles ₹.
  const content = csv.replace(/^\uFEFF?/, '\uFEFF')
  await shareFile({ name: reportFileName(month), mimeType: 'text/csv', content })
}
