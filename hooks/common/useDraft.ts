import { useCallback } from 'react'

import { discardDraft, saveDraft } from '@/lib/offline/drafts'

import { useAppSelector } from './useAppSelector'

/** State that survives a restart, and that sign-out clears. The value must be JSON. */
export function useDraft<Value>(
  key: string,
  initial: Value
): [value: Value, save: (value: Value) => void, discard: () => void] {
  const saved = useAppSelector((state) => state.drafts[key]) as Value | undefined
  const save = useCallback((value: Value) => saveDraft(key, value), [key])
  const discard = useCallback(() => discardDraft(key), [key])
  return [saved === undefined ? initial : saved, save, discard]
}
