import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { Visit } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useWithdrawOfferMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName, nameFor } from '@/lib/visits/wording'

/** The times that the team offered or proposed, each of which can be taken back. */
export function Offers({ visit }: { visit: Visit }): ReactElement | null {
  const { id, otherTimes, counterpart, endedBy, ending, alternatives } = visit
  const [withdraw] = useWithdrawOfferMutation()
  const name = firstName(counterpart.name)
  const offeredBy = nameFor(useMe().id, endedBy)
  if (!otherTimes.length) return null

  return (
    <Section
      title={ending ? `${offeredBy} offered these times` : 'Proposed instead'}
      className="gap-0">
      <Text variant="detail">
        {ending
          ? `The one that ${name} takes is confirmed at once.`
          : `The confirmed time stands until ${name} takes one.`}
      </Text>
      <Rows>
        {otherTimes.map((slotStart) => (
          <Row
            key={slotStart}
            title={dayAndTime(slotStart)}
            detail={
              alternatives?.offered.includes(slotStart) === false ? 'No longer free' : undefined
            }
            trailing={
              <Button
                small
                needsNetwork
                variant="outline"
                label="Withdraw"
                spokenLabel={`Withdraw ${dayAndTime(slotStart)}`}
                className="px-4"
                onPress={async () => {
                  await withdraw({ id, slotStart }).unwrap()
                  toast.success('Offer withdrawn', { body: `${name} has been told.` })
                }}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  )
}
