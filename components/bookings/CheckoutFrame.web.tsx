import { useEffect, useRef, type ReactElement } from 'react'

import { CHECKOUT_FINISHED } from '@/contract/bookings/payments'

import type { CheckoutFrameProps } from './CheckoutFrame'

export function CheckoutFrame({ url, onFinished }: CheckoutFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null)

  useEffect(() => {
    function hear({ source, data }: MessageEvent): void {
      if (source === frame.current?.contentWindow && data === CHECKOUT_FINISHED) onFinished()
    }
    window.addEventListener('message', hear)
    return () => window.removeEventListener('message', hear)
  }, [onFinished])

  return <iframe ref={frame} title="Razorpay checkout" src={url} style={{ flex: 1, border: 0 }} />
}
