import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { colors } from '@/constants/theme'
import type { Progress } from '@/hooks/imports/useSheetImport'
import { plural } from '@/utils/text'

/** The rest of the bar stands for the server's one step, which reports nothing until it is done. */
const SENDING_SHARE = 70

export function ImportProgress({
  progress: { isAdding, fraction },
  count = 0
}: {
  progress: Progress
  count?: number
}): ReactElement {
  const working = isAdding ? `Adding ${plural(count, 'resident')}…` : 'Checking each row…'
  const label = fraction < 1 ? `Sending the sheet, ${Math.round(fraction * 100)}%` : working
  const percent = Math.round(fraction * SENDING_SHARE)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="min-h-14 justify-center gap-2">
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden size="small" color={colors.ink} />
        <Text variant="label" className="shrink">
          {label}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View className="h-full rounded-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
