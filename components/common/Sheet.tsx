import { useState, type ReactElement, type ReactNode } from 'react'
import { Animated, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardOpen } from '@/hooks/common/useKeyboardOpen'
import { cn } from '@/utils/classes'

import { Footer, type FooterProps } from './Footer'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Scroller } from './Scroller'
import { Text } from './Text'

const DRAG_TO_CLOSE = 80

export interface SheetProps extends FooterProps {
  visible: boolean
  onClose: () => void
  title: string
  subtitle?: string
  /** Takes nearly the whole screen, and leaves scrolling and padding to its content. */
  fill?: boolean
  children: ReactNode
}

function Panel({
  onClose,
  title,
  subtitle,
  fill = false,
  children,
  ...footer
}: Omit<SheetProps, 'visible'>): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardOpen = useKeyboardOpen()
  const [dragged] = useState(() => new Animated.Value(0))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE) onClose()
      Animated.spring(dragged, { toValue: 0, useNativeDriver: false }).start()
    })

  return (
    <Animated.View
      style={{
        flexShrink: 1,
        flexGrow: fill ? 1 : 0,
        marginTop: insets.top + 32,
        transform: [{ translateY: dragged }]
      }}>
      <View
        className={cn(
          'w-full max-w-[560px] shrink self-center overflow-hidden rounded-t-3xl bg-white',
          fill && 'grow'
        )}
        style={{ paddingBottom: keyboardOpen ? 0 : insets.bottom }}>
        <View className="flex-row items-start pr-2">
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="flex-1 pb-2 pl-4 pt-6">
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {!!subtitle && <Text variant="detail">{subtitle}</Text>}
            </View>
          </GestureDetector>
          <IconButton icon="close" label="Close" onPress={onClose} className="mt-4" />
        </View>
        <View
          pointerEvents="none"
          className="absolute top-2 h-1 w-10 self-center rounded-full bg-line"
        />
        {fill ? (
          <View className="flex-1">{children}</View>
        ) : (
          <Scroller className="shrink grow-0">
            <View className="gap-4 px-4 pb-5 pt-2">{children}</View>
          </Scroller>
        )}
        <Footer {...footer} />
      </View>
    </Animated.View>
  )
}

export const Sheet = ({ visible, ...panel }: SheetProps): ReactElement => (
  <Overlay visible={visible} onClose={panel.onClose} label={panel.title} entrance="slide">
    <Panel {...panel} />
  </Overlay>
)
