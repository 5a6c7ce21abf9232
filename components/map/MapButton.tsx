import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { shadows } from '@/constants/theme'

/** A button in a map's top left corner, which leaves the bottom to Apple's and Google's marks. */
export const MapButton = (button: ComponentProps<typeof Button>): ReactElement => (
  <View className="absolute left-3 top-3 rounded-xl bg-white" style={{ boxShadow: shadows.raised }}>
    <Button small variant="soft" className="bg-white" {...button} />
  </View>
)
