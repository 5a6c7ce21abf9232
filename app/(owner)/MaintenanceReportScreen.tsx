import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { QueryState } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { CostBreakdown } from '@/components/reports/CostBreakdown'
import { chartEndFor, monthName } from '@/components/reports/months'
import { MonthSwitcher } from '@/components/reports/MonthSwitcher'
import { ReportFigures } from '@/components/reports/ReportFigures'
import { StaffRatings } from '@/components/reports/StaffRatings'
import { TrendChart } from '@/components/reports/TrendChart'
import { monthOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { shareMaintenanceReport, useMaintenanceReportQuery } from '@/lib/api/reports'

export default function MaintenanceReportScreen(): ReactElement {
  const latest = monthOf(useNow())
  const [month, setMonth] = useState(latest)
  const query = useMaintenanceReportQuery({ month })
  const trend = useMaintenanceReportQuery({ month: chartEndFor(month, latest) }).data?.trend

  return (
    <Screen
      title="Maintenance report"
      onRefresh={query.refetch}
      offlineReason="Reconnect to export this report."
      footer={
        <Button
          needsNetwork
          icon="share-outline"
          label="Export CSV"
          onPress={() => shareMaintenanceReport(month)}
        />
      }>
      <MonthSwitcher month={month} latest={latest} onChange={setMonth} />
      {trend && <TrendChart trend={trend} month={month} onSelect={setMonth} />}
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportFigures report={report} />
            {report.completed > 0 ? (
              <>
                <CostBreakdown report={report} />
                <StaffRatings report={report} />
              </>
            ) : (
              <Text className="py-4 text-center text-muted">
                No job was completed in {monthName(month, 'MMMM')}, so there are no costs or
                ratings.
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
