import minBy from 'lodash/minBy'
import { useEffect, useState } from 'react'

import { toast } from '@/lib/toast'

export interface FieldInError {
  isInFront: () => boolean
  measureTop: () => Promise<number>
  reveal: () => void
}

/** The fields that show an error now. */
export const fieldsInError = new Set<FieldInError>()

async function bringIntoView(message: string): Promise<void> {
  const shown = [...fieldsInError].filter((field) => field.isInFront())
  if (shown.length === 0) return toast.error(message)
  const tops = await Promise.all(shown.map((field) => field.measureTop()))
  minBy(shown, (field) => tops[shown.indexOf(field)])?.reveal()
}

/**
 * Call the result when a form is refused. Once the errors are drawn, it scrolls to the first one,
 * or says the message when no field on the screen shows any.
 */
export function useRefusalInView(): (message: string) => void {
  const [refusal, setRefusal] = useState<{ message: string }>()
  useEffect(() => {
    if (refusal) void bringIntoView(refusal.message)
  }, [refusal])
  return (message) => setRefusal({ message })
}
