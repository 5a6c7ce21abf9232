import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react'
import { View } from 'react-native'

import { ErrorState } from '@/components/common/EmptyState'
import { Skeleton } from '@/components/common/Skeleton'
import { useOnline } from '@/hooks/common/useOnline'
import { NO_CONNECTION } from '@/lib/api/errors'

import type { LoadScreen } from '../areas/types'

const loaded = new Map<LoadScreen, ComponentType>()

export async function preload(load: LoadScreen): Promise<ComponentType> {
  const { default: screen } = await load()
  loaded.set(load, screen)
  return screen
}

/** Unlike `React.lazy`, this tries a failed download again. */
export function LazyScreen({ load }: { load: LoadScreen }): ReactElement {
  const [screen, setScreen] = useState(() => loaded.get(load))
  const [failed, setFailed] = useState(false)
  const [retries, setRetries] = useState(0)
  const online = useOnline()

  useEffect(() => {
    preload(load).then(
      (component) => setScreen(() => component),
      () => setFailed(true)
    )
  }, [load, online, retries])

  if (screen) return createElement(screen)
  return (
    <View className="flex-1 bg-white p-4">
      {failed ? (
        <ErrorState error={NO_CONNECTION} onRetry={() => setRetries(retries + 1)} />
      ) : (
        <Skeleton />
      )}
    </View>
  )
}
