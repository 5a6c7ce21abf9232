import { useState } from 'react'

import { HOUR, SECOND } from '@/contract/time'
import { isApiError, isTemporary, messageOf } from '@/lib/api/errors'
import { formatCountdown } from '@/utils/time'

import { useCountdown } from './useCountdown'

const formatWait = (seconds: number): string =>
  seconds * SECOND > HOUR
    ? `${Math.ceil((seconds * SECOND) / HOUR)} hours`
    : formatCountdown(seconds)

interface Refusal {
  message: string | undefined
  /** The server has asked for a pause, which the message counts down. */
  mustWait: boolean
  /** Shows the server's refusal. Any other failure is thrown again. */
  show: (error: unknown) => void
  clear: () => void
}

/** Why a code was not sent or not accepted, to show beside its field. */
export function useRefusal(): Refusal {
  const [reason, setReason] = useState<string>()
  const [wait, startWaiting] = useCountdown()
  return {
    message: wait > 0 ? `Too many tries. Try again in ${formatWait(wait)}` : reason,
    mustWait: wait > 0,
    show(error) {
      if (!isApiError(error) || isTemporary(error)) throw error
      // That pause is not this person's doing, and its message names another way in.
      const seconds = error.code === 'texts_paused' ? 0 : (error.retryAfterSeconds ?? 0)
      startWaiting(seconds)
      setReason(seconds ? undefined : messageOf(error))
    },
    clear() {
      startWaiting(0)
      setReason(undefined)
    }
  }
}
