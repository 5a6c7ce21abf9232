import { useEffect, useState, type ComponentType, type ReactElement } from 'react'
import { View } from 'react-native'

import { useOnline } from '@/hooks/common/useOnline'
import { NO_CONNECTION } from '@/lib/api/errors'
import { downloads } from '@/lib/downloads'

import { ErrorState } from './EmptyState'
import { Skeleton } from './Skeleton'

export interface StandinProps {
  /** Given once the download has failed. */
  retry?: () => void
}

const ScreenStandin = ({ retry }: StandinProps): ReactElement => (
  <View className="flex-1 bg-white p-4">
    {retry ? <ErrorState error={NO_CONNECTION} onRetry={retry} /> : <Skeleton />}
  </View>
)

/** `React.lazy`, but it tries a failed download again, and is fetched ahead for use offline. */
export function downloadedLater<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Standin: ComponentType<StandinProps> = ScreenStandin
): ComponentType<Props> {
  let loaded: { default: ComponentType<Props> } | undefined
  const download = (): Promise<typeof loaded> => load().then((module) => (loaded = module))
  downloads.add(download)

  return function DownloadedLater(props) {
    const [module, setModule] = useState(loaded)
    const [failed, setFailed] = useState(false)
    const online = useOnline()
    const attempt = (): void => void download().then(setModule, () => setFailed(true))
    useEffect(attempt, [online])
    return module ? <module.default {...props} /> : <Standin retry={failed ? attempt : undefined} />
  }
}
