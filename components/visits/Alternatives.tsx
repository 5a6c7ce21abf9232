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
  useKeepVisitTimeMutation,
  useRequestVisitMutation,
  useRescheduleVisitMutation
} from '@/lib/api/visits'
import { dayAndTime } from '@/lib/visits/times'
import { firstName, travelWarning } from '@/lib/visits/wording'

interface Props {
  visit: Visit
  alternatives: NonNullable<Visit['alternatives']>
}

/** The times offered or proposed, or else the nearest free ones to a visit that fell through. */
export function Alternatives({ visit, alternatives }: Props): ReactElement {
  const { id, property, propertyId, otherTimes, note, counterpart, endedBy, related } = visit
  const { isVideo, ending } = visit
  const { offered, nearest } = alternatives
  const [accept] = useAcceptOtherTimeMutation()
  const [request] = useRequestVisitMutation()
  const [reschedule] = useRescheduleVisitMutation()
  const [keepTime] = useKeepVisitTimeMutation()
  const appointments = useAppointments()
  const { replaceLink } = useScreenLinks()
  useWatchedSlots(propertyId)
  const proposal = visit.history.filter(({ kind }) => kind === 'time_proposed').at(-1)

  const askFor = (slotStart: string): Promise<Visit> =>
    related
      ? reschedule({ id: related.id, slotStart, note, isVideo: !!isVideo }).unwrap()
      : request({ propertyId, slotStart, note, isVideo }).unwrap()

  const timeRow = (start: string, label: string, take: () => Promise<Visit>): ReactElement => (
    <Row
      key={start}
      title={dayAndTime(start)}
      detail={travelWarning({ ...property, propertyId, start, isVideo }, appointments)}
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
          title={
            ending
              ? `${firstName((endedBy ?? counterpart).name)} offered these times`
              : `${proposal?.actorName ? firstName(proposal.actorName) : 'The owner'} proposes a new time`
          }
          className="gap-0">
          {!ending && !!proposal?.text && <Text className="py-1 text-sm">“{proposal.text}”</Text>}
          <Text variant="detail">
            {ending
              ? 'The one that you take is confirmed at once.'
              : 'Your time stands unless you take another.'}
          </Text>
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
          {!ending && (
            <Button
              small
              needsNetwork
              variant="soft"
              label={`Keep ${dayAndTime(visit.slotStart)}`}
              onPress={() => keepTime({ id })}
            />
          )}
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
