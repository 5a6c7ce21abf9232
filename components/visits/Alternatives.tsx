import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { visitPath, type Visit } from '@/contract/visits'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useAppointments } from '@/hooks/visits/useAgenda'
import { useWatchedSlots } from '@/hooks/visits/useWatchedSlots'
import {
  useAcceptOtherTimeMutation,
  useRequestVisitMutation,
  useRescheduleVisitMutation
} from '@/lib/api/visits'
import { dayAndTime } from '@/lib/visits/times'
import { firstName, travelWarning } from '@/lib/visits/wording'

interface Props {
  visit: Visit
  alternatives: NonNullable<Visit['alternatives']>
}

/** The way on from a visit that fell through: the times offered, or else the nearest free times. */
export function Alternatives({ visit, alternatives }: Props): ReactElement {
  const { id, property, propertyId, otherTimes, note, counterpart, endedBy, related } = visit
  const { offered, nearest } = alternatives
  const [accept] = useAcceptOtherTimeMutation()
  const [request] = useRequestVisitMutation()
  const [reschedule] = useRescheduleVisitMutation()
  const appointments = useAppointments()
  const { replaceLink } = useScreenLinks()
  useWatchedSlots(propertyId)

  const askFor = (slotStart: string): Promise<Visit> =>
    related
      ? reschedule({ id: related.id, slotStart, note }).unwrap()
      : request({ propertyId, slotStart, note }).unwrap()

  const timeRow = (start: string, label: string, take: () => Promise<Visit>): ReactElement => (
    <Row
      key={start}
      title={dayAndTime(start)}
      detail={travelWarning({ ...property, propertyId, start }, appointments)}
      trailing={
        <Button
          small
          needsNetwork
          variant={offered.length ? 'primary' : 'outline'}
          label={label}
          spokenLabel={`${label} ${dayAndTime(start)}`}
          onPress={async () => replaceLink(visitPath((await take()).id))}
          className="px-4"
        />
      }
    />
  )

  return (
    <>
      {otherTimes.length > 0 && (
        <Section
          title={`${firstName((endedBy ?? counterpart).name)} offered these times`}
          className="gap-0">
          <Text variant="detail">The one that you take is confirmed at once.</Text>
          <Rows>
            {otherTimes.map((slotStart) =>
              offered.includes(slotStart) ? (
                timeRow(slotStart, 'Take', () => accept({ id, slotStart }).unwrap())
              ) : (
                <Row
                  key={slotStart}
                  title={dayAndTime(slotStart)}
                  trailing={<Text variant="detail">No longer free</Text>}
                />
              )
            )}
          </Rows>
        </Section>
      )}
      {!offered.length && nearest.length > 0 && (
        <Section title="Nearest free times" className="gap-0">
          <Rows>
            {nearest.map((slotStart) => timeRow(slotStart, 'Request', () => askFor(slotStart)))}
          </Rows>
        </Section>
      )}
    </>
  )
}
