import { modalsGone } from '@/lib/closingModals'

/**
 * Await this before showing anything of the system's or of another app's. iOS presents it over the
 * top modal, and drops it or freezes if that one is closing.
 */
export const readyToHandOver = modalsGone
