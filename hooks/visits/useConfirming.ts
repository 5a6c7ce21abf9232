import { useState } from 'react'

import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useConfirmVisitMutation, useConfirmVisitsMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'

import { useChoiceCheck, type CheckChoice } from './useChoiceCheck'
import { useTurningAway, type Terms, type TurnAwayQuestion } from './useTurningAway'

interface Question {
  visible: boolean
  onClose: () => void
  needsNetwork: boolean
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => unknown
}

export interface Confirming {
  check: CheckChoice
  /** One tap, unless the journey is tight or others are turned away. `group` is a slot's requests. */
  confirm: (visit: VisitSummary, start: string, group?: string[]) => unknown
  /** About the journey, for a `ConfirmDialog`. The Dashboard keeps dialogs out of the first load. */
  question?: Question
  turnAway?: TurnAwayQuestion
}

interface TightTrip {
  visit: VisitSummary
  start: string
  group?: string[]
  warning: string
}

export function useConfirming(): Confirming {
  const check = useChoiceCheck()
  const [confirmVisit] = useConfirmVisitMutation()
  const [confirmVisits] = useConfirmVisitsMutation()
  const turningAway = useTurningAway()
  const [tightTrip, setTightTrip] = useState<TightTrip>()
  const dialog = useDisclosure()

  async function confirmNow(
    visit: VisitSummary,
    slotStart: string,
    group?: string[]
  ): Promise<void> {
    const send = (terms: Terms): Promise<unknown> =>
      group
        ? confirmVisits({ visitIds: group, slotStart, ...terms }).unwrap()
        : confirmVisit({ id: visit.id, slotStart, ...terms }).unwrap()
    await turningAway.attempt({ slotStart, send, onAsk: dialog.onClose })
    const time = dayAndTime(slotStart)
    if (group) toast.success(`${group.length} visits confirmed`, { body: time })
    else toast.success('Visit confirmed', { body: `${visit.counterpart.name}, ${time}` })
  }

  const askAbout = ({ visit, start, group, warning }: TightTrip): Question => ({
    ...dialog,
    needsNetwork: true,
    title: `Can ${visit.isHost ? 'you' : firstName(visit.hostName)} get there in time?`,
    message: `This one is ${warning}`,
    confirmLabel: 'Confirm anyway',
    onConfirm: () => confirmNow(visit, start, group)
  })

  return {
    check,
    confirm(visit, start, group) {
      const { warning } = check(visit, start)
      if (!warning) return confirmNow(visit, start, group)
      setTightTrip({ visit, start, group, warning })
      return dialog.open()
    },
    question: tightTrip && askAbout(tightTrip),
    turnAway: turningAway.question
  }
}
