import { useEffect } from 'react'

import { returnLink } from '@/contract/bookings/payments'
import { onOurServer } from '@/lib/api/address'

import type { CheckoutSheetProps } from './CheckoutSheet'

/** Banks refuse to open in a frame, so a browser leaves for the checkout, which sends it back. */
export function CheckoutSheet({ booking: { id }, checkout }: CheckoutSheetProps): null {
  const { step, url, onClosed } = checkout

  useEffect(() => {
    if (step !== 'paying' || !url) return
    // Otherwise Back would land on a screen that opens the checkout again.
    history.replaceState(history.state, '', `/app${returnLink({ id })}`)
    location.assign(onOurServer(url))
  }, [id, step, url])

  // Back may also bring this page out of the browser's cache, just as it was left.
  useEffect(() => {
    const onShown = ({ persisted }: PageTransitionEvent): void => void (persisted && onClosed())
    window.addEventListener('pageshow', onShown)
    return () => window.removeEventListener('pageshow', onShown)
  }, [onClosed])

  return null
}
