import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useConfirming, type Confirming } from '@/hooks/visits/useConfirming'

import { DeclineSheet } from './DeclineSheet'
import { TurnAwaySheet } from './TurnAwaySheet'

export interface Answering extends Confirming {
  /** Declines a request, or cancels a confirmed visit. */
  decline: (visit: VisitSummary, initialReason?: string) => void
  /** Render it once, outside any list. */
  overlays: ReactElement
}

export function useAnswering(): Answering {
  const confirming = useConfirming()
  const [declining, setDeclining] = useState<{ visit: VisitSummary; initialReason?: string }>()
  // Each opening is a new sheet, so that times picked and then abandoned are never sent.
  const [openings, setOpenings] = useState(0)
  const sheet = useDisclosure()

  return {
    ...confirming,
    decline(visit, initialReason) {
      setDeclining({ visit, initialReason })
      setOpenings(openings + 1)
      sheet.open()
    },
    overlays: (
      <>
        {confirming.question && <ConfirmDialog {...confirming.question} />}
        {confirming.turnAway && <TurnAwaySheet {...confirming.turnAway} />}
        {declining && <DeclineSheet key={openings} {...sheet} {...declining} />}
      </>
    )
  }
}
