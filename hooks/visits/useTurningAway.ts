import uniqueId from 'lodash/uniqueId'
import { useState } from 'react'

import { useDisclosure } from '@/hooks/common/useDisclosure'
import { CALLED_OFF, isApiError, type ApiError } from '@/lib/api/errors'

export interface Terms {
  turnAwayAtMost: number
  otherTimes?: string[]
}

export interface TurnAwayQuestion {
  /** Tells one asking from the next. */
  id: string
  visible: boolean
  onClose: () => void
  slotStart: string
  turnedAway: NonNullable<ApiError['turnedAway']>
  onConfirm: (otherTimes: string[]) => Promise<void>
}

interface Attempt<Result> {
  slotStart: string
  send: (terms: Terms) => Promise<Result>
  /** Closes whatever the question would otherwise have to wait behind. */
  onAsk?: () => void
}

export interface TurningAway {
  /** Takes a slot, asking first if that turns others away. After a no it rejects with `CALLED_OFF`. */
  attempt: <Result>(attempt: Attempt<Result>) => Promise<Result>
  /** For a `TurnAwaySheet`. */
  question?: TurnAwayQuestion
}

/** The server says who would be turned away, so a request that has only just come is never missed. */
export function useTurningAway(): TurningAway {
  const sheet = useDisclosure()
  const [asked, setAsked] = useState<Omit<TurnAwayQuestion, 'visible'>>()

  const attempt: TurningAway['attempt'] = ({ slotStart, send, onAsk }) =>
    new Promise((resolve, reject) => {
      const id = uniqueId()

      function onClose(): void {
        sheet.onClose()
        reject(CALLED_OFF)
      }

      function askAbout(error: unknown): boolean {
        const turnedAway = isApiError(error) && error.turnedAway
        if (!turnedAway) return false
        const onConfirm = async (otherTimes: string[]): Promise<void> => {
          const terms = { turnAwayAtMost: turnedAway.count, otherTimes }
          const result = await send(terms).catch((again) => {
            askAbout(again)
            throw again
          })
          sheet.onClose()
          resolve(result)
        }
        setAsked({ id, slotStart, turnedAway, onConfirm, onClose })
        onAsk?.()
        sheet.open()
        return true
      }

      send({ turnAwayAtMost: 0 }).then(resolve, (error) => askAbout(error) || reject(error))
    })

  return { attempt, question: asked && { ...asked, visible: sheet.visible } }
}
