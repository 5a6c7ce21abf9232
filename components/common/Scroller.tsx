import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'

import { sizes } from '@/constants/theme'

/** Scrolls just far enough to show a view, or its top when it is too tall. */
export const RevealContext = createContext<(view: View | null) => void>(() => {})

/** A vertical ScrollView that can bring a part of its content into view. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null)
  const offset = useRef(0)

  function reveal(view: View | null): void {
    view?.measureInWindow((_x, top, _width, height) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
        const hiddenBelow = top + height + sizes.gutter - (frameTop + frameHeight)
        const distance = Math.min(Math.max(hiddenBelow, 0), top - sizes.gutter - frameTop)
        if (distance) scroll.current?.scrollTo({ y: Math.max(0, offset.current + distance) })
      })
    )
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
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
    reveal(view.current)
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  )
}
