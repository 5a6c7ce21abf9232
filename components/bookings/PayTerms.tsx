import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { Text } from '@/components/common/Text'
import type { Quote } from '@/contract/bookings'
import { changeBetween, termsOf } from '@/lib/bookings/wording'

interface Props {
  quote: Quote
  /** What the tenant last agreed to, so that a change from it is pointed out. */
  earlier?: Quote
}

export function PayTerms({ quote, earlier }: Props): ReactElement {
  const change = earlier && changeBetween(earlier, quote)
  return (
    <>
      {!!change && <Callout tone="danger" {...change} />}
      <Text variant="detail" className="text-center">
        {termsOf(quote)}
      </Text>
    </>
  )
}
