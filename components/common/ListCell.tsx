import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react'
import { View } from 'react-native'

/**
 * A FlashList's cell. A browser reports a size a moment late, and the list throws if that row has
 * gone by then, so the report goes to whichever row the cell holds now, if any.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const report = useRef(onLayout)
  useLayoutEffect(() => {
    report.current = onLayout
    return () => (report.current = undefined)
  }, [onLayout])
  return <View {...props} onLayout={(event) => report.current?.(event)} />
}
