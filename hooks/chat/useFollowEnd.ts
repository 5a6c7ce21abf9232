import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react'

/** Within this share of a screen from the end, the newest row counts as in view. */
const NEAR_END = 0.25
/** Offsets are rounded, so a difference of a few points means nothing. */
const SLACK = 4

interface Following<Row> {
  isAtEnd: boolean
  goToEnd: () => void
  listProps: Pick<FlashListProps<Row>, 'onScroll' | 'onContentSizeChange' | 'onLayout'>
}

/**
 * Keeps a list at its end until the reader scrolls back. The distance from the end cannot tell
 * that, since a few tall rows arriving at once put the end a screen away.
 */
export function useFollowEnd<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  newestKey: string | undefined
): Following<Row> {
  const [isAtEnd, setAtEnd] = useState(true)
  const scroll = useRef({ isFollowing: true, isAtEnd: true, offset: 0, maxOffset: 0 })

  const keepAtEnd = useCallback((): void => {
    if (!scroll.current.isFollowing) return
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }, [list])

  const goToEnd = useCallback((): void => {
    scroll.current.isFollowing = true
    keepAtEnd()
  }, [keepAtEnd])

  useEffect(() => {
    if (scroll.current.isAtEnd) goToEnd()
  }, [newestKey, goToEnd])

  const onScroll: FlashListProps<Row>['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const before = scroll.current
    const [offset, maxOffset] = [contentOffset.y, contentSize.height - layoutMeasurement.height]
    const toEnd = maxOffset - offset
    // Rows that measure shorter than their estimate pull the offset back too.
    const scrolledBack = before.offset - offset > Math.max(0, before.maxOffset - maxOffset) + 1
    const isFollowing = toEnd <= SLACK || (before.isFollowing && !scrolledBack)
    const isAtEnd = isFollowing || toEnd <= layoutMeasurement.height * NEAR_END
    scroll.current = { isFollowing, isAtEnd, offset, maxOffset }
    setAtEnd(isAtEnd)
  }

  return {
    isAtEnd,
    goToEnd,
    listProps: { onScroll, onContentSizeChange: keepAtEnd, onLayout: keepAtEnd }
  }
}
