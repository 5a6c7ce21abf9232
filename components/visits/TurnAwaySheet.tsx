import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { IconLine, Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { useOffering } from '@/hooks/visits/useOffering'
import type { TurnAwayQuestion } from '@/hooks/visits/useTurningAway'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import { OfferPicker } from './OfferPicker'

const MOST_NAMED = 5

function Question({
  slotStart,
  turnedAway,
  onConfirm,
  ...sheet
}: Omit<TurnAwayQuestion, 'id'>): ReactElement {
  const { count, requests } = turnedAway
  const [first] = requests
  const offering = useOffering({
    propertyId: first?.propertyId ?? '',
    isVideo: first?.isVideo,
    insteadOf: [slotStart],
    opensOnSameDay: true
  })
  const { times } = offering.choice
  const unnamed = requests.length - MOST_NAMED
  const unseen = count - requests.length
  const only = count === 1 && first ? firstName(first.name) : undefined

  return (
    <Sheet
      {...sheet}
      title={`This turns away ${only ?? plural(count, 'other')}`}
      subtitle={`${dayAndTime(slotStart)} · ${count === 1 ? 'This request has' : 'These requests have'} no other time, and will be declined.`}
      offlineReason="Reconnect to confirm."
      footer={
        <Button
          needsNetwork
          label={
            times.length ? `Confirm and offer ${plural(times.length, 'time')}` : 'Confirm anyway'
          }
          onPress={() => onConfirm(times)}
        />
      }>
      <Rows>
        {requests.slice(0, MOST_NAMED).map(({ name, title }, index) => (
          <Row key={index} leading={<Avatar name={name} size={36} />} title={name} detail={title} />
        ))}
      </Rows>
      {unnamed > 0 && <IconLine icon="people" text={`And ${unnamed} more`} />}
      {unseen > 0 && (
        <IconLine
          icon="business-outline"
          text={`${plural(unseen, 'request')} at the owner’s other properties`}
        />
      )}
      {first && <OfferPicker offering={offering} name={only ?? 'each of them'} />}
    </Sheet>
  )
}

/** Says who loses their last time to a confirmation, and lets the team offer them others. */
export const TurnAwaySheet = ({ id, ...question }: TurnAwayQuestion): ReactElement => (
  // Each asking starts afresh, so that times picked and then abandoned are never sent.
  <Question key={id} {...question} />
)
