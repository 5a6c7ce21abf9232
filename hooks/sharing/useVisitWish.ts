import { useState } from 'react'

import { HOUR } from '@/contract/time'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { wishChanged, type VisitWish } from '@/lib/session/slice'
import { store } from '@/lib/store'

/** As long as the code's step does. */
const LASTS = HOUR

export const forgetWish = (): void => void store.dispatch(wishChanged())

export type ChangeWish = (changes: Partial<Omit<VisitWish, 'token' | 'changedAt'>>) => void

/** What a stranger has so far chosen and typed on this link. */
export function useVisitWish(token: string): [wish: VisitWish | undefined, change: ChangeWish] {
  const [openedAt] = useState(Date.now)
  const wish = useAppSelector(({ session: { wish } }) =>
    wish?.token === token && wish.changedAt > openedAt - LASTS ? wish : undefined
  )
  const change: ChangeWish = (changes) =>
    store.dispatch(wishChanged({ name: '', ...wish, ...changes, token, changedAt: Date.now() }))
  return [wish, change]
}
