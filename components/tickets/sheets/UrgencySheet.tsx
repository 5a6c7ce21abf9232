import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Fact, SwitchRow } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { dueTimeOnChange } from '@/contract/tickets/rules'
import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useEdits } from '@/hooks/tickets/useEdits'
import { useTriageTicketMutation } from '@/lib/api/tickets'
import { formatMoment } from '@/lib/tickets/phrases'

import { UrgencyChoice } from '../UrgencyChoice'
import { LateRepairWarning } from './LateRepairWarning'
import { ANY_HOUR, instantOf, MomentPicker, type Moment } from './MomentPicker'
import { RECONNECT, type TicketSheetProps } from './types'

export function UrgencySheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const now = useNow()
  const [triage] = useTriageTicketMutation()
  const { values, changes, edit, save } = useEdits(
    { urgency: ticket.urgency, due: undefined as Moment | undefined },
    sheet
  )
  const { urgency, due } = values
  const dueAt = due && instantOf(due)
  const nextDueAt = dueAt ?? dueTimeOnChange(ticket, urgency, now)

  return (
    <Sheet
      {...sheet}
      title="Urgency and due time"
      offlineReason={RECONNECT}
      footer={
        <>
          <Fact label="Due" value={due && !dueAt ? 'Pick a time' : formatMoment(nextDueAt, now)} />
          <LateRepairWarning repairAt={ticket.repairAt} dueAt={nextDueAt} />
          <Button
            needsNetwork
            label="Save"
            disabled={due && !dueAt}
            onPress={() => save(triage({ id: ticket.id, urgency: changes.urgency, dueAt }))}
          />
        </>
      }>
      <UrgencyChoice value={urgency} onChange={(next) => edit({ urgency: next })} />
      <SwitchRow
        label="Pick the due time myself"
        value={!!due}
        onChange={(on) => edit({ due: on ? { day: dayOf(now) } : undefined })}
      />
      {due && (
        <MomentPicker value={due} onChange={(next) => edit({ due: next })} hours={ANY_HOUR} />
      )}
    </Sheet>
  )
}
