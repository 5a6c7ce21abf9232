import noop from 'lodash/noop'
import { useEffect } from 'react'

import { WATCH_SLOTS } from '@/contract/visits'
import { api } from '@/lib/api/base'
import { emit, socket } from '@/lib/socket'
import { store } from '@/lib/store'

/** While it is mounted, a tenant's queries of this listing's slots follow other people's visits. */
export function useWatchedSlots(propertyId: string): void {
  useEffect(() => {
    // Reading again once the watch has begun closes the gap in which a change would go unheard.
    const watch = (): void =>
      void emit(WATCH_SLOTS, { propertyId }).then(
        () => store.dispatch(api.util.invalidateTags(['slots'])),
        noop
      )
    watch()
    socket.on('connect', watch)
    return () => void socket.off('connect', watch)
  }, [propertyId])
}
