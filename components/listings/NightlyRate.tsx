import type { ComponentProps, ReactElement } from 'react'

import { Text } from '@/components/common/Text'
import type { PropertySummary } from '@/contract/properties'
import { nightlyRateOf } from '@/lib/listings/wording'

type Props = ComponentProps<typeof Text> & { listing: PropertySummary }

/** The line under a mansion's rent. */
export function NightlyRate({ listing, ...style }: Props): ReactElement | null {
  const rate = nightlyRateOf(listing)
  return rate ? <Text {...style}>{rate}</Text> : null
}
