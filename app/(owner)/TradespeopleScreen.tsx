import type { ReactElement } from 'react'

import { Screen } from '@/components/common/Screen'
import { TradespeopleSection } from '@/components/tradespeople/TradespeopleSection'
import { useTradespeopleQuery } from '@/lib/api/jobs'

/** For a manager, who has no Staff screen. */
export default function TradespeopleScreen(): ReactElement {
  return (
    <Screen title="Tradespeople" onRefresh={useTradespeopleQuery().refetch}>
      <TradespeopleSection />
    </Screen>
  )
}
