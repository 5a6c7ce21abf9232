import { useState } from 'react'

import { settled } from '@/hooks/common/useAction'

export interface Edits<Values> {
  values: Values
  edit: (changes: Partial<Values>) => void
  /** Waits for the change, then closes the sheet and forgets the edits. A refusal keeps them. */
  save: (change: unknown) => Promise<void>
}

/** What is picked in a sheet, laid over what the ticket says now, which can change meanwhile. */
export function useEdits<Values extends object>(current: Values, close: () => void): Edits<Values> {
  const [edits, setEdits] = useState<Partial<Values>>({})
  return {
    values: { ...current, ...edits },
    edit: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
    async save(change) {
      await settled(change)
      close()
      setEdits({})
    }
  }
}
