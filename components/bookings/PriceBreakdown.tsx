import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Fact } from '@/components/common/Row'
import { Divider } from '@/components/common/Section'
import { formatRupees } from '@/contract/money'
import { priceLines, type StayPrice } from '@/lib/bookings/wording'

export const PriceBreakdown = ({ stay }: { stay: StayPrice }): ReactElement => (
  <View className="gap-2">
    {priceLines(stay).map(([label, value]) => (
      <Fact key={label} label={label} value={value} />
    ))}
    <Divider />
    <Fact strong label="Total" value={formatRupees(stay.total)} />
  </View>
)
