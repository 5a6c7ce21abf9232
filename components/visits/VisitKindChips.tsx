import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ChoiceChips } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import type { VisitKind } from '@/hooks/visits/useVisitKind'

const KINDS = [
  { value: false, label: 'In person', icon: 'walk' },
  { value: true, label: 'Video call', icon: 'videocam' }
] as const

export const VisitKindChips = ({ isVideo, setVideo }: VisitKind): ReactElement | null =>
  setVideo ? (
    <View className="gap-2">
      <ChoiceChips<boolean>
        label="Kind of visit"
        options={KINDS}
        value={isVideo}
        onChange={setVideo}
      />
      {isVideo && (
        <Text variant="detail">The host rings your number and shows you round by video.</Text>
      )}
    </View>
  ) : null
