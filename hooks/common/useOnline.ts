import { useSyncExternalStore } from 'react'

import { isOnline, onlineChanged } from '@/lib/offline/connectivity'

export const useOnline = (): boolean => useSyncExternalStore(onlineChanged.listen, isOnline)
