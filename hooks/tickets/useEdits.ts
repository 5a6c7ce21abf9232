import { useState } from 'react'

import { settled } from '@/hooks/common/useAction'

interface Edits<Values> {
  values: Values
  /** Only what the person has changed since the sheet opened. */
  changes: Partial<Values>
  edit: (changes: Partial<Values>) => void
  undo: () => void
  /** Closes the sheet once the change has been accepted. */
  save: (change: unknown) => Promise<void>
}

/** A sheet's choices over the ticket as it stands. Each opening starts afresh from the ticket. */
export function useEdits<Values extends object>(
  current: Values,
  { visible, onClose }: { visible: boolean; onClose: () => void }
): Edits<Values> {
  const [changes, setChanges] = useState<Partial<Values>>({})
  const [wasVisible, setWasVisible] = useState(visible)
  if (visible !== wasVisible) {
    setWasVisible(visible)
    if (visible) setChanges({})
  }
  return {
    values: { ...current, ...changes },
    changes,
    edit: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
    undo: () => setChanges({}),
    async save(change) {
      await settled(change)
      onClose()
    }
  }
}
