import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from './IconButton'
import { Row } from './Row'
import { Text } from './Text'

interface Props {
  label: string
  detail?: string
  value: number
  onChange: (value: number) => void
  min?: number
  max: number
  step?: number
  format?: (value: number) => string
}

export const Stepper = ({
  label,
  detail,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  format = String
}: Props): ReactElement => (
  <Row
    title={label}
    detail={detail}
    trailing={
      <View className="flex-row items-center gap-1">
        <IconButton
          variant="soft"
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" aria-live="polite" className="min-w-10 text-center">
          {format(value)}
        </Text>
        <IconButton
          variant="soft"
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    }
  />
)
