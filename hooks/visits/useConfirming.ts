import { useState } from 'react'

import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useConfirmVisitMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'

import { useChoiceCheck, type CheckChoice } from './useChoiceCheck'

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
  /** One tap, unless the journey from or to another visit needs a second look. */
  confirm: (visit: VisitSummary, start: string) => unknown
  /** That second look, for a `ConfirmDialog`. The Dashboard keeps dialogs out of the first load. */
  question?: Question
}

interface TightTrip {
  visit: VisitSummary
  start: string
  warning: string
}

export function useConfirming(): Confirming {
  const check = useChoiceCheck()
  const [confirmVisit] = useConfirmVisitMutation()
  const [tightTrip, setTightTrip] = useState<TightTrip>()
  const dialog = useDisclosure()

  async function send({ id, counterpart }: VisitSummary, slotStart: string): Promise<void> {
    await confirmVisit({ id, slotStart }).unwrap()
    toast.success('Visit confirmed', { body: `${counterpart.name}, ${dayAndTime(slotStart)}` })
  }

  const askAbout = ({ visit, start, warning }: TightTrip): Question => ({
    ...dialog,
    needsNetwork: true,
    title: `Can ${visit.isHost ? 'you' : firstName(visit.hostName)} get there in time?`,
    message: `This one is ${warning}`,
    confirmLabel: 'Confirm anyway',
    onConfirm: () => send(visit, start)
  })

  return {
    check,
    confirm(visit, start) {
      const { warning } = check(visit, start)
      if (!warning) return send(visit, start)
      setTightTrip({ visit, start, warning })
      return dialog.open()
    },
    question: tightTrip && askAbout(tightTrip)
  }
}
