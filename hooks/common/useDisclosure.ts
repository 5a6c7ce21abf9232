import { useCallback, useState } from 'react'

export interface Disclosure {
  visible: boolean
  open: () => void
  onClose: () => void
}

/** Whether a sheet or dialog is showing. Spread the result onto it. */
export function useDisclosure(): Disclosure {
  const [visible, setVisible] = useState(false)
  const open = useCallback(() => setVisible(true), [])
  const onClose = useCallback(() => setVisible(false), [])
  return { visible, open, onClose }
}
