import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'

interface Props {
  heading: string
  /** The heading of the row above. */
  previous: string | undefined
  children: ReactNode
}

/** A row of a list, beneath a heading when it is the first of its kind. */
export const Headed = ({ heading, previous, children }: Props): ReactElement => (
  <View className="gap-2">
    {heading !== previous && (
      <Text variant="label" role="heading" aria-level={2} className="pt-1 text-muted">
        {heading}
      </Text>
    )}
    {children}
  </View>
)
