import { useEffect, useEffectEvent } from 'react'

import { useOnline } from './useOnline'

/** Before sign-in, nothing else reads a screen again on reconnecting. */
export function useRetryOnReconnect(query: { isError: boolean; refetch: () => unknown }): void {
  const online = useOnline()
  const retry = useEffectEvent(() => query.isError && query.refetch())
  useEffect(() => void (online && retry()), [online])
}
