import range from 'lodash/range'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Touchable } from '@/components/common/Touchable'
import { plural } from '@/utils/text'

interface Props {
  value: number
  onChange: (rating: number) => void
}

export const Stars = ({ value, onChange }: Props): ReactElement => (
  <View role="radiogroup" aria-label="Rating" className="flex-row justify-center gap-1">
    {range(1, 6).map((stars) => (
      <Touchable
        key={stars}
        role="radio"
        aria-label={plural(stars, 'star')}
        aria-checked={stars === value}
        onPress={() => onChange(stars)}
        className="items-center justify-center">
        <Icon
          name={stars <= value ? 'star' : 'star-outline'}
          size={34}
          color={stars <= value ? 'lamp' : 'outline'}
        />
      </Touchable>
    ))}
  </View>
)
