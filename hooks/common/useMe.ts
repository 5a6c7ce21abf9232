import { useState } from 'react'

import type { User } from '@/contract/accounts'

import { useAppSelector } from './useAppSelector'

/** The signed-in person. For screens behind sign-in. */
export function useMe(): User {
  const user = useAppSelector((state) => state.session.user)
  // A screen can render once more between sign-out and its removal.
  const [atMount] = useState(user)
  const me = user ?? atMount
  if (!me) throw new Error('useMe was called before sign-in')
  return me
}
