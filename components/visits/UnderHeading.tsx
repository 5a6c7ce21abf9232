import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { VisitSummary } from '@/contract/visits'

interface Props {
  visit: VisitSummary
  previous: VisitSummary | undefined
  headingOf: (visit: VisitSummary) => string
  children: ReactNode
}

/** Puts a heading above the first row of each group. */
export const UnderHeading = ({ visit, previous, headingOf, children }: Props): ReactElement => (
  <View className="gap-2">
    {(!previous || headingOf(previous) !== headingOf(visit)) && (
      <Text variant="strong" role="heading" aria-level={2} className="pt-2">
        {headingOf(visit)}
      </Text>
    )}
    {children}
  </View>
)
