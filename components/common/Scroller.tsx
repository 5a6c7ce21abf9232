import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'

import { sizes } from '@/constants/theme'

const RevealContext = createContext<(top: number, height: number) => void>(() => {})

/** A vertical ScrollView that can bring a `Revealed` part of its content into view. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null)
  const offset = useRef(0)

  function reveal(top: number, height: number): void {
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      const hidden = top + height + sizes.gutter - (frameTop + frameHeight)
      const distance = Math.min(hidden, top - frameTop)
      if (distance > 0) scroll.current?.scrollTo({ y: offset.current + distance })
    })
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  )
}

/** Scrolls into view when it appears, so that what opens below the fold is seen. */
export function Revealed({ children }: { children: ReactNode }): ReactElement {
  const reveal = useContext(RevealContext)
  const view = useRef<View>(null)
  const done = useRef(false)
  function onLayout(): void {
    if (done.current) return
    done.current = true
    view.current?.measureInWindow((_x, top, _width, height) => reveal(top, height))
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  )
}
