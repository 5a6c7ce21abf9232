import { useSelector } from 'react-redux'

import type { AppState } from '@/lib/store'

export const useAppSelector = useSelector.withTypes<AppState>()
