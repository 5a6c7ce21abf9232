import {
  createElement,
  useEffect,
  useState,
  useSyncExternalStore,
  type ComponentProps,
  type ComponentType,
  type ReactElement
} from 'react'
import { View } from 'react-native'

import { ErrorState } from '@/components/common/EmptyState'
import { Skeleton } from '@/components/common/Skeleton'
import { useOnline } from '@/hooks/common/useOnline'
import { NO_CONNECTION } from '@/lib/api/errors'
import { createSignal } from '@/lib/signal'

type Screens = typeof import('./lazyScreens')
type PropsOf<Name extends keyof Screens> = ComponentProps<Screens[Name]> & object

let screens: Screens | undefined
const arrived = createSignal()

/** One import for all: Expo puts whatever two imports share into a browser's first load. */
export async function loadLazyScreens(): Promise<void> {
  screens = await import('./lazyScreens')
  arrived.emit()
}

/** Unlike `React.lazy`, it tries again on reconnecting. Gives Retry once a download has failed. */
function useLoading(isWanted = true): (() => void) | undefined {
  const [hasFailed, setFailed] = useState(false)
  const online = useOnline()
  const attempt = (): void => {
    if (isWanted) loadLazyScreens().catch(() => setFailed(true))
  }
  useEffect(attempt, [online, isWanted])
  return hasFailed ? attempt : undefined
}

function ScreenFallback(): ReactElement {
  const retry = useLoading()
  return (
    <View className="flex-1 bg-white p-4">
      {retry ? <ErrorState error={NO_CONNECTION} onRetry={retry} /> : <Skeleton />}
    </View>
  )
}

export function SheetFallback({ visible }: { visible: boolean }): null {
  useLoading(visible)
  return null
}

/** A screen that the app's start does not wait for. */
export function lazyScreen<Name extends keyof Screens>(
  name: Name,
  Fallback: ComponentType<PropsOf<Name>> = ScreenFallback
): ComponentType<PropsOf<Name>> {
  return function LazyScreen(props) {
    const loaded = useSyncExternalStore(arrived.listen, () => screens?.[name])
    return createElement((loaded ?? Fallback) as typeof Fallback, props)
  }
}
