import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'

interface Props<Visit> {
  visit: Visit
  previous: Visit | undefined
  headingOf: (visit: Visit) => string
  /** Stands at the end of the heading's line. */
  action?: ReactNode
  children: ReactNode
}

/** Puts a heading above the first row of each group. */
export const UnderHeading = <Visit,>({
  visit,
  previous,
  headingOf,
  action,
  children
}: Props<Visit>): ReactElement => (
  <View className="gap-2">
    {(!previous || headingOf(previous) !== headingOf(visit)) && (
      <View className="flex-row items-center justify-between gap-2 pt-2">
        <Text variant="strong" role="heading" aria-level={2} className="shrink">
          {headingOf(visit)}
        </Text>
        {action}
      </View>
    )}
    {children}
  </View>
)
