import { useState, type ReactElement, type ReactNode } from 'react'

import { ReasonSheet } from '@/components/common/ReasonSheet'
import { SwitchRow } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import {
  LET_REASON,
  MAX_VISIT_TEXT,
  saysLet,
  VISITOR_CANCELLED,
  type VisitSummary
} from '@/contract/visits'
import { useAction } from '@/hooks/common/useAction'
import { usePosition } from '@/hooks/common/usePosition'
import { useOffering } from '@/hooks/visits/useOffering'
import { usePauseListing, WHAT_PAUSING_DOES } from '@/hooks/visits/usePauseListing'
import { useCancelVisitMutation, useDeclineVisitMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime, mainTime } from '@/lib/visits/times'
import { whoKnows } from '@/lib/visits/visitors'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import { OfferPicker } from './OfferPicker'

const DECLINE = {
  title: 'Decline request',
  verb: 'Decline',
  done: 'Request declined',
  presets: ['I am busy then', 'I am out of town', 'Repairs are going on', LET_REASON]
}
const CANCEL = {
  title: 'Cancel visit',
  verb: 'Cancel',
  done: 'Visit cancelled',
  presets: ['Something urgent came up', 'I am unwell', 'Repairs are going on', LET_REASON]
}

interface Props {
  visit: VisitSummary
  initialReason?: string
  visible: boolean
  onClose: () => void
}

/** Declines or cancels, with a reason and up to three times to offer instead. */
export function DeclineSheet({ visit, ...sheet }: Props): ReactElement {
  const { id, property, counterpart, status, related } = visit
  const [decline] = useDeclineVisitMutation()
  const [cancel] = useCancelVisitMutation()
  const pause = useAction(usePauseListing(property.id))
  const canPause = usePosition() === 'owner'
  const [wantsPause, setWantsPause] = useState(false)
  const offering = useOffering({
    ...visit,
    insteadOf: [visit.slotStart, ...visit.choices.map(({ start }) => start)]
  })
  const name = firstName(counterpart.name)
  const [{ title, verb, done, presets }, send] =
    status === 'pending' ? [DECLINE, decline] : [CANCEL, cancel]
  const offered = (reason: string): string[] => (saysLet(reason) ? [] : offering.choice.times)
  const pauses = (reason: string): boolean => saysLet(reason) && wantsPause

  function confirmLabel(reason: string): string {
    if (pauses(reason)) return `${verb} and pause listing`
    const { length } = offered(reason)
    return length ? `${verb} and offer ${plural(length, 'time')}` : title
  }

  function nextStep(reason: string): ReactNode {
    if (property.isPaused) return null
    if (saysLet(reason)) {
      return (
        canPause && (
          <SwitchRow
            label="Pause the listing too"
            detail={WHAT_PAUSING_DOES}
            value={wantsPause}
            onChange={setWantsPause}
          />
        )
      )
    }
    return !visit.isGuest && <OfferPicker offering={offering} name={name} />
  }

  return (
    <ReasonSheet
      {...sheet}
      title={title}
      subtitle={`${counterpart.name} · ${dayAndTime(mainTime(visit))}`}
      draftKey={`visit-refusal:${id}`}
      presets={visit.isGuest ? [VISITOR_CANCELLED, ...presets] : presets}
      maxLength={MAX_VISIT_TEXT}
      danger={(reason) => !offered(reason).length}
      confirmLabel={confirmLabel}
      onConfirm={async (reason) => {
        await send({ id, reason, otherTimes: offered(reason) }).unwrap()
        toast.success(done, { body: whoKnows(visit) })
        // The answer has gone even if the pause fails, which then has a Retry of its own.
        if (pauses(reason)) void pause.run()
      }}>
      {(reason) => (
        <>
          {related?.status === 'confirmed' && (
            <Text variant="detail">
              The visit confirmed for {dayAndTime(related.slotStart)}{' '}
              {saysLet(reason) ? 'is cancelled too' : 'still goes ahead'}.
            </Text>
          )}
          {nextStep(reason)}
        </>
      )}
    </ReasonSheet>
  )
}
