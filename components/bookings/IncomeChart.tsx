import sumBy from 'lodash/sumBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { BarChart } from '@/components/common/BarChart'
import { Card } from '@/components/common/Card'
import { Fact, Row } from '@/components/common/Row'
import { Divider } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { monthName } from '@/components/reports/months'
import type { MonthlyIncome } from '@/contract/bookings/income'
import { formatRupees } from '@/contract/money'
import { openLink } from '@/lib/navigation'

export function IncomeChart({ months }: { months: MonthlyIncome[] }): ReactElement | null {
  const [selected, setSelected] = useState(months.length - 1)
  if (!months[selected]) return null
  const { month, amount, deposits, refunded } = months[selected]

  return (
    <Card className="gap-3 pb-1">
      <View aria-live="polite">
        <Text variant="detail">{`Income in ${monthName(month)}`}</Text>
        <Text variant="display">{formatRupees(amount)}</Text>
        <Text variant="detail">
          {`Rent ${formatRupees(amount - deposits)} · Deposits\u00a0${formatRupees(deposits)}`}
          {refunded > 0 && `, after ${formatRupees(refunded)} refunded`}
        </Text>
      </View>
      <BarChart
        hideFigure
        label="Income by month"
        bars={months.map((each) => ({
          label: monthName(each.month),
          shortLabel: monthName(each.month).charAt(0),
          value: each.amount
        }))}
        format={formatRupees}
        selected={selected}
        onSelect={setSelected}
      />
      <Fact label={`Last ${months.length} months`} value={formatRupees(sumBy(months, 'amount'))} />
      <View>
        <Divider />
        <Row
          title={`Payments in ${monthName(month, 'MMMM')}`}
          onPress={() => openLink(`/income/${month}`)}
        />
      </View>
    </Card>
  )
}
