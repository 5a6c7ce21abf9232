import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { MultiChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { waitingNoteReaders, MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { WAITING_LABELS, waitingReasons } from '@/contract/tickets/terms'
import { useWaitingForm } from '@/hooks/tickets/useWaitingForm'
import { residentOf, whoReads } from '@/lib/tickets/readers'

import { OptionRows } from '../OptionRows'
import { ComingDays } from './MomentPicker'
import { RECONNECT, type TicketSheetProps } from './types'

const ICONS = { part: 'cube-outline', tenant: 'person-outline', owner: 'key-outline' } as const

export function WaitingSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { values, edit, draftKey, discard, error, save, end } = useWaitingForm(ticket, sheet)
  const { waitingOn, waitingUntil, reportIds, note } = values
  const { reports = [] } = ticket
  // A link is not told who is in a group, so it cannot say which resident it means.
  const reasons = waitingReasons.filter(
    (reason) => reason !== 'tenant' || reports.length > 0 || ticket.reportCount < 2
  )

  return (
    <Sheet
      {...sheet}
      title="What is it waiting for?"
      offlineReason={RECONNECT}
      footer={
        <ButtonRow>
          {end && <Button needsNetwork variant="outline" label="No longer waiting" onPress={end} />}
          <Button needsNetwork label="Save" onPress={save} />
        </ButtonRow>
      }>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={discard} />
      <OptionRows
        label="Waiting for"
        options={reasons.map((value) => ({
          value,
          icon: ICONS[value],
          label:
            value === 'tenant' && reports.length ? 'Waiting for a resident' : WAITING_LABELS[value]
        }))}
        value={waitingOn}
        onChange={(next) => edit({ waitingOn: next })}
      />
      {waitingOn === 'tenant' && reports.length > 1 && (
        <Field label="Who?" error={error}>
          <MultiChips
            label="Who?"
            options={reports.map((report) => ({
              value: report.id,
              label: `#${report.number} ${residentOf(report)}`
            }))}
            value={reportIds}
            onChange={(next) => edit({ reportIds: next })}
          />
        </Field>
      )}
      <ComingDays
        label="Expected by (optional)"
        value={waitingUntil}
        onChange={(day) => edit({ waitingUntil: day === waitingUntil ? null : day })}
      />
      <TextField
        label="Note (optional)"
        hint={whoReads(ticket, waitingNoteReaders(null, waitingOn), reportIds)}
        value={note}
        onChangeText={(next) => edit({ note: next })}
        maxLength={MAX_TICKET_TEXT}
      />
    </Sheet>
  )
}
