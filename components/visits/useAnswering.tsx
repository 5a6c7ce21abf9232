import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useChoiceCheck, type CheckChoice } from '@/hooks/visits/useChoiceCheck'
import { useConfirmVisitMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'

import { DeclineSheet } from './DeclineSheet'

export interface Answering {
  check: CheckChoice
  /** One tap, unless the journey from or to another visit needs a second look. */
  confirm: (visit: VisitSummary, start: string) => unknown
  /** Declines a request, or cancels a confirmed visit. */
  decline: (visit: VisitSummary, initialReason?: string) => void
  /** Render it once, outside any list. */
  overlays: ReactElement
}

export function useAnswering(): Answering {
  const check = useChoiceCheck()
  const [confirmVisit] = useConfirmVisitMutation()
  const [tightTrip, setTightTrip] = useState<{
    visit: VisitSummary
    start: string
    warning: string
  }>()
  const [declining, setDeclining] = useState<{ visit: VisitSummary; initialReason?: string }>()
  // Each opening is a new sheet, so that times picked and then abandoned are never sent.
  const [openings, setOpenings] = useState(0)
  const dialog = useDisclosure()
  const sheet = useDisclosure()

  async function send({ id, counterpart }: VisitSummary, slotStart: string): Promise<void> {
    await confirmVisit({ id, slotStart }).unwrap()
    toast.success('Visit confirmed', { body: `${counterpart.name}, ${dayAndTime(slotStart)}` })
  }

  return {
    check,
    confirm(visit, start) {
      const { warning } = check(visit, start)
      if (!warning) return send(visit, start)
      setTightTrip({ visit, start, warning })
      return dialog.open()
    },
    decline(visit, initialReason) {
      setDeclining({ visit, initialReason })
      setOpenings(openings + 1)
      sheet.open()
    },
    overlays: (
      <>
        {tightTrip && (
          <ConfirmDialog
            {...dialog}
            needsNetwork
            title={`Can ${tightTrip.visit.isHost ? 'you' : firstName(tightTrip.visit.hostName)} get there in time?`}
            message={`This one is ${tightTrip.warning}`}
            confirmLabel="Confirm anyway"
            onConfirm={() => send(tightTrip.visit, tightTrip.start)}
          />
        )}
        {declining && <DeclineSheet key={openings} {...sheet} {...declining} />}
      </>
    )
  }
}
