import type { ReactElement, ReactNode } from 'react'
import { Platform, RefreshControl, View } from 'react-native'

import { useBottomSpace } from '@/hooks/common/useBottomSpace'
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh'
import { cn } from '@/utils/classes'

import { Footer, type FooterProps } from './Footer'
import { Header, type HeaderProps } from './Header'
import { answerOf, Waiting, type Query, type WaitingProps } from './QueryState'
import { Scroller } from './Scroller'

interface BodyProps {
  onRefresh?: () => unknown
  /** Classes for the scrolling content, which has 16-point gutters and gaps. */
  className?: string
  children: ReactNode
}

/** Scrolling content that ends clear of the home bar and the tab bar. */
export function ScrollBody({
  onRefresh,
  className,
  aboveFooter = false,
  children
}: BodyProps & { aboveFooter?: boolean }): ReactElement {
  const pull = usePullToRefresh(onRefresh)
  const bottomSpace = useBottomSpace()
  return (
    <Scroller
      // In a browser, the keyboard can scroll only what can take the focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: aboveFooter ? 0 : bottomSpace }}>
      <View className={cn('grow gap-4 p-4', className)}>{children}</View>
    </Scroller>
  )
}

interface ScreenProps extends Partial<HeaderProps>, FooterProps, BodyProps {
  /** False when the content scrolls by itself, as a list or a map does. It then has no padding. */
  scroll?: boolean
}

/** The frame of every screen. Without a `title` it has no header. */
export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  footer,
  offlineReason,
  scroll = true,
  ...body
}: ScreenProps): ReactElement {
  const bottomSpace = useBottomSpace()
  return (
    <View className="flex-1 bg-white" style={{ paddingBottom: footer ? bottomSpace : 0 }}>
      {title !== undefined && <Header {...{ title, subtitle, actions, onBack }} />}
      {scroll ? (
        <ScrollBody aboveFooter={!!footer} {...body} />
      ) : (
        <View className={cn('flex-1', body.className)}>{body.children}</View>
      )}
      <Footer footer={footer} offlineReason={offlineReason} />
    </View>
  )
}

interface QueryScreenProps<Data> extends WaitingProps {
  /** Shown while loading and on an error. */
  title: string
  query: Query<Data>
  /** Returns the `Screen` for the loaded record. */
  children: (data: Data) => ReactElement
}

/** For a screen whose header and footer depend on its record. */
export function QueryScreen<Data>({
  title,
  query,
  children,
  ...waiting
}: QueryScreenProps<Data>): ReactElement {
  const data = answerOf(query)
  if (data !== undefined) return children(data)
  return (
    <Screen title={title}>
      <Waiting query={query} {...waiting} />
    </Screen>
  )
}
