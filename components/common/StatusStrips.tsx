import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useOnline } from '@/hooks/common/useOnline'

import { Icon } from './Icon'
import { Text } from './Text'

export const DemoMarker = (): ReactElement | null =>
  useAppSelector((state) => state.session.demo) ? (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.2}
      className="bg-surface py-px text-center text-[11px]">
      Demo · sample data, no real payments
    </Text>
  ) : null

export const OfflineBanner = (): ReactElement | null =>
  useOnline() ? null : (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1.5">
      <Icon name="cloud-offline" size={16} color="white" />
      <Text variant="label" className="shrink text-white">
        You’re offline. Showing saved details.
      </Text>
    </View>
  )
