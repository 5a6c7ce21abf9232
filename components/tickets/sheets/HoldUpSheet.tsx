import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { HOLD_UP_LABELS, holdUps } from '@/contract/tickets/terms'
import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useEdits } from '@/hooks/tickets/useEdits'
import { useSetTicketHoldUpMutation } from '@/lib/api/tickets'

import { OptionRows } from '../OptionRows'
import { ComingDays } from './MomentPicker'
import { RECONNECT, type TicketSheetProps } from './types'

const OPTIONS = holdUps.map((value) => ({ value, label: HOLD_UP_LABELS[value] }))

export function HoldUpSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, waitingOn, waitingUntil } = ticket
  const today = dayOf(useNow())
  const [setHoldUp] = useSetTicketHoldUpMutation()
  const { values, edit, save } = useEdits(
    {
      waitingOn: waitingOn ?? 'part',
      waitingUntil: waitingUntil && waitingUntil >= today ? waitingUntil : null,
      note: ''
    },
    sheet.onClose
  )

  return (
    <Sheet
      {...sheet}
      title="What is holding it up?"
      subtitle="The tenant sees this too"
      offlineReason={RECONNECT}
      footer={
        <ButtonRow>
          {!!waitingOn && (
            <Button
              needsNetwork
              variant="outline"
              label="No longer waiting"
              onPress={() => save(setHoldUp({ id, waitingOn: null, note: values.note }))}
            />
          )}
          <Button needsNetwork label="Save" onPress={() => save(setHoldUp({ id, ...values }))} />
        </ButtonRow>
      }>
      <OptionRows
        label="Waiting on"
        options={OPTIONS}
        value={values.waitingOn}
        onChange={(next) => edit({ waitingOn: next })}
      />
      <ComingDays
        label="Expected by (optional)"
        value={values.waitingUntil}
        onChange={(day) => edit({ waitingUntil: day === values.waitingUntil ? null : day })}
      />
      <TextField
        label="Note (optional)"
        value={values.note}
        onChangeText={(note) => edit({ note })}
        maxLength={MAX_TICKET_TEXT}
      />
    </Sheet>
  )
}
