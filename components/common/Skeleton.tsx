import times from 'lodash/times'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

const Bone = ({ className }: { className: string }): ReactElement => (
  <View className={cn('rounded-lg bg-surface', className)} />
)

const lines = (
  <View className="flex-1 gap-2.5">
    <Bone className="h-4 w-2/3" />
    <Bone className="h-3 w-full" />
    <Bone className="h-3 w-1/3" />
  </View>
)

const shapes = {
  cards: (
    <View className="flex-row gap-3 rounded-2xl border border-line p-4">
      <Bone className="h-16 w-16 rounded-xl" />
      {lines}
    </View>
  ),
  rows: (
    <View className="flex-row items-center gap-3 py-1">
      <Bone className="h-12 w-12 rounded-full" />
      {lines}
    </View>
  ),
  photos: (
    <View className="gap-3">
      <Bone className="h-48 rounded-2xl" />
      <View className="flex-row">{lines}</View>
    </View>
  )
}

export type SkeletonShape = keyof typeof shapes

export const Skeleton = ({
  shape = 'cards',
  count = 4
}: {
  shape?: SkeletonShape
  count?: number
}): ReactElement => (
  <View
    accessible
    aria-busy
    role="progressbar"
    aria-label="Loading"
    className="gap-3 overflow-hidden">
    {times(count, (index) => (
      <View key={index} style={{ opacity: 1 - index * 0.2 }}>
        {shapes[shape]}
      </View>
    ))}
  </View>
)
