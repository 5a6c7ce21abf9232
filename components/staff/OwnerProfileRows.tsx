import type { ReactElement } from 'react'

/** The part of Profile that only an owner has. */
export const OwnerProfileRows = (): ReactElement | null => null
