import type { ReactElement } from 'react'

import { EndlessList } from '@/components/common/EndlessList'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { monthName } from '@/components/reports/months'
import type { IncomeEntry } from '@/contract/bookings/income'
import { month as monthField } from '@/contract/fields'
import { formatRupees } from '@/contract/money'
import { formatInIndia } from '@/contract/time'
import { useParams } from '@/hooks/common/useParams'
import { useIncomeEntriesInfiniteQuery } from '@/lib/api/bookings'
import { openLink } from '@/lib/navigation'

const renderEntry = (entry: IncomeEntry): ReactElement => (
  <Row
    title={entry.tenantName}
    detail={`${entry.kind === 'refund' ? 'Refunded' : 'Paid'} ${formatInIndia(entry.at, 'D MMM')} · ${entry.propertyTitle}`}
    onPress={() => openLink(`/bookings/${entry.bookingId}`)}
    trailing={
      <Text variant="strong" tone={entry.kind === 'refund' ? 'danger' : undefined}>
        {formatRupees(entry.amount)}
      </Text>
    }
  />
)

export default function IncomeMonthScreen(): ReactElement {
  const { month } = useParams<{ month: string }>()
  const subtitle = monthField.safeParse(month).success ? monthName(month) : undefined
  return (
    <Screen title="Payments" subtitle={subtitle} scroll={false}>
      <EndlessList
        ruled
        skeleton="rows"
        query={useIncomeEntriesInfiniteQuery({ month })}
        renderItem={renderEntry}
        empty={{
          icon: 'wallet-outline',
          title: 'No payments in this month',
          message: 'Bookings paid in the app show here, and so do their refunds.'
        }}
      />
    </Screen>
  )
}
