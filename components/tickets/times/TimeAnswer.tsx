import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Ticket } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useCan } from '@/hooks/tickets/useCan'
import { useAcceptRepairTimeMutation } from '@/lib/api/repairTimes'
import { comingOffers, formatMoment } from '@/lib/tickets/phrases'

import { OtherTimesSheet } from './OtherTimesSheet'

/** For the resident: accept the repair time, or offer others. */
export function TimeAnswer({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { id, repairAt, isRepairAgreed } = ticket
  const now = useNow()
  const can = useCan(ticket)
  const sheet = useDisclosure()
  const [accept] = useAcceptRepairTimeMutation()
  if (!repairAt || !can('answerTime')) return null

  const offered = comingOffers(ticket, now)
  const isComing = Date.parse(repairAt) > now
  // Someone has come, and no second visit is planned.
  if (!isComing && !offered.length && ticket.status === 'in_progress') return null

  const mayAccept = isComing && !isRepairAgreed
  const otherTimes = offered.length ? 'Change my times' : 'Offer other times'
  return (
    <>
      {mayAccept || offered.length ? (
        <View role="group" aria-label="Repair time" className="gap-2 rounded-2xl bg-info-soft p-3">
          <Text variant="strong">
            {offered.length ? 'You offered' : `Does this suit you? ${formatMoment(repairAt, now)}`}
          </Text>
          {offered.map((time) => (
            <IconLine key={time} icon="calendar-outline" text={formatMoment(time, now)} />
          ))}
          {offered.length > 0 && isComing && (
            <Text variant="detail">The first time stands until one of these is taken.</Text>
          )}
          <ButtonRow>
            <Button
              small
              className="grow"
              variant="outline"
              label={otherTimes}
              onPress={sheet.open}
            />
            {mayAccept && (
              <Button
                small
                needsNetwork
                className="grow"
                variant={offered.length ? 'outline' : 'primary'}
                label={offered.length ? 'Keep the first time' : 'Accept'}
                onPress={() => accept({ id, repairAt })}
              />
            )}
          </ButtonRow>
        </View>
      ) : (
        <Button
          small
          variant="soft"
          icon="calendar-outline"
          label={otherTimes}
          onPress={sheet.open}
        />
      )}
      <OtherTimesSheet ticket={ticket} {...sheet} />
    </>
  )
}
