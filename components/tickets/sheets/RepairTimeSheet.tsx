import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { SwitchRow } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { addDays, dayOf, timeOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useEdits } from '@/hooks/tickets/useEdits'
import { useSetRepairTimeMutation } from '@/lib/api/tickets'
import { entryPhrase } from '@/lib/tickets/phrases'
import { whoIsTold } from '@/lib/tickets/readers'

import { LateRepairWarning } from './LateRepairWarning'
import { ANY_HOUR, firstTimeOn, instantOf, MomentPicker, type Moment } from './MomentPicker'
import { RECONNECT, type TicketSheetProps } from './types'

interface Props extends TicketSheetProps {
  /** The team records the time that a tradesperson gave. */
  forWorker?: boolean
}

export function RepairTimeSheet({ ticket, forWorker, ...sheet }: Props): ReactElement {
  const { id, repairAt, entryHours } = ticket
  const now = useNow()
  const [setRepairTime] = useSetRepairTimeMutation()
  const preferred = entryHours ?? ANY_HOUR
  const today = dayOf(now)
  const moment: Moment =
    repairAt && Date.parse(repairAt) > now
      ? { day: dayOf(repairAt), time: timeOf(repairAt) }
      : { day: firstTimeOn(today, preferred, now) ? today : addDays(today, 1) }
  const isOutside = !!moment.time && (moment.time < preferred.from || moment.time > preferred.to)
  const { values, edit, save } = useEdits({ moment, anyHour: isOutside }, sheet)
  const chosen = instantOf(values.moment)
  const entry = entryPhrase(ticket)

  return (
    <Sheet
      {...sheet}
      title="Repair time"
      subtitle={whoIsTold(ticket)}
      offlineReason={RECONNECT}
      footer={
        <>
          <LateRepairWarning repairAt={chosen ?? null} dueAt={ticket.dueAt} />
          <ButtonRow>
            {!!repairAt && (
              <Button
                needsNetwork
                variant="outline"
                label="Remove"
                onPress={() => save(setRepairTime({ id, repairAt: null }))}
              />
            )}
            <Button
              needsNetwork
              label="Set time"
              disabled={!chosen}
              onPress={() => save(setRepairTime({ id, repairAt: chosen ?? null, forWorker }))}
            />
          </ButtonRow>
        </>
      }>
      {!!entry && <Callout icon="key" message={entry} />}
      <MomentPicker
        value={values.moment}
        onChange={(next) => edit({ moment: next })}
        hours={values.anyHour ? ANY_HOUR : preferred}
      />
      {entryHours && (
        <SwitchRow
          label="Show other hours too"
          value={values.anyHour}
          onChange={(anyHour) => edit({ anyHour, moment: { day: values.moment.day } })}
        />
      )}
    </Sheet>
  )
}
