import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Chip, ChipRow } from '@/components/common/Chip'
import { Sheet } from '@/components/common/Sheet'
import { MAX_OFFERED_TIMES } from '@/contract/tickets/repair-times'
import { dayOf, timeOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useEdits } from '@/hooks/tickets/useEdits'
import { useOfferRepairTimesMutation } from '@/lib/api/repairTimes'
import { comingOffers, formatMoment } from '@/lib/tickets/phrases'
import { toast } from '@/lib/toast'

import { ANY_HOUR, instantOf, MomentPicker, type Moment } from '../sheets/MomentPicker'
import { RECONNECT, type TicketSheetProps } from '../sheets/types'

export function OtherTimesSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const now = useNow()
  const [offer] = useOfferRepairTimesMutation()
  const firstDay = dayOf(Math.max(now, Date.parse(ticket.repairAt ?? '') || now))
  const { values, edit, save } = useEdits(
    { day: firstDay, times: comingOffers(ticket, now) },
    sheet
  )
  const { day, times } = values

  const drop = (time: string): void => edit({ times: times.filter((each) => each !== time) })

  function pick(moment: Moment): void {
    const time = instantOf(moment)
    if (!time) edit({ day: moment.day })
    else if (times.includes(time)) drop(time)
    else if (times.length < MAX_OFFERED_TIMES) edit({ times: [...times, time].sort() })
    else toast.info(`You can offer ${MAX_OFFERED_TIMES} times. Remove one first.`)
  }

  return (
    <Sheet
      {...sheet}
      title="Offer other times"
      subtitle={`Pick up to ${MAX_OFFERED_TIMES} that suit you`}
      offlineReason={RECONNECT}
      footer={
        <>
          {times.length > 0 && (
            <ChipRow label="Your times. Tap one to remove it">
              {times.map((time) => (
                <Chip
                  key={time}
                  selected
                  icon="close"
                  label={formatMoment(time, now)}
                  onPress={() => drop(time)}
                />
              ))}
            </ChipRow>
          )}
          <Button
            needsNetwork
            label="Send"
            disabled={!times.length}
            onPress={() => save(offer({ id: ticket.id, times }))}
          />
        </>
      }>
      <MomentPicker
        value={{ day }}
        onChange={pick}
        hours={ANY_HOUR}
        times={times.filter((time) => dayOf(time) === day).map(timeOf)}
      />
    </Sheet>
  )
}
