import { useState, type ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Row, Rows } from '@/components/common/Row'
import { SearchBox } from '@/components/common/SearchBox'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { formatPhone } from '@/contract/contacts'
import type { JoinRequest } from '@/contract/joining'
import type { Resident } from '@/contract/residents'
import { roomLabel } from '@/contract/tickets/wording'
import { useDebounced } from '@/hooks/common/useDebounced'
import { isGone, messageOf } from '@/lib/api/errors'
import { useApproveJoinRequestMutation } from '@/lib/api/joining'
import { useResidentsInfiniteQuery } from '@/lib/api/residents'
import { toast } from '@/lib/toast'

const MATCHES_SHOWN = 4

interface MatchesProps {
  request: JoinRequest
  onPick: (listed: Resident) => void
}

/** A mistyped number in the owner's sheet must not cost a second bed. */
function ListedResidents({ request, onPick }: MatchesProps): ReactElement | null {
  const { propertyId, name, room } = request
  const [typed, setTyped] = useState(room ?? '')
  const { data } = useResidentsInfiniteQuery({
    propertyId,
    accepted: false,
    q: useDebounced(typed, 300),
    limit: MATCHES_SHOWN
  })
  const page = data?.pages[0]
  if (!page || page.counts?.notJoined === 0) return null
  return (
    <Section ruled title="Already on your list?">
      <Text variant="detail">{`If you have ${name} under another number, they keep that bed.`}</Text>
      <SearchBox label="Search by name or room" value={typed} onChangeText={setTyped} />
      {!page.items.length && <Text variant="detail">No one who has yet to join matches.</Text>}
      <Rows>
        {page.items.map((listed) => (
          <Row
            key={listed.id}
            title={listed.name}
            detail={[
              listed.room && roomLabel(listed.room),
              listed.phone && formatPhone(listed.phone)
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Button
                small
                needsNetwork
                variant="outline"
                label="Same person"
                spokenLabel={`Same person as ${listed.name}`}
                onPress={() => onPick(listed)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  )
}

interface Props {
  request: JoinRequest
  visible: boolean
  onClose: () => void
}

export function ApproveSheet({ request, visible, onClose }: Props): ReactElement {
  const { id, name, propertyTitle } = request
  const [room, setRoom] = useState(request.room ?? '')
  const [picked, setPicked] = useState<Resident>()
  const [send, { error, reset }] = useApproveJoinRequestMutation()

  function pick(listed?: Resident): void {
    reset()
    setPicked(listed)
  }

  async function approve(as: { room: string } | { residentId: string }): Promise<void> {
    if ((await send({ id, ...as })).error) return
    toast.success(`${name} has joined`)
    onClose()
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={`Approve ${name}`}
      subtitle={propertyTitle}
      offlineReason="Reconnect to approve."
      footer={
        picked ? (
          <ButtonRow>
            <Button variant="outline" label="Go back" onPress={() => pick()} />
            <Button
              needsNetwork
              label="Yes, approve"
              onPress={() => approve({ residentId: picked.id })}
            />
          </ButtonRow>
        ) : (
          <Button needsNetwork label="Add as a new resident" onPress={() => approve({ room })} />
        )
      }>
      {!!error && (
        <Callout
          tone="danger"
          message={
            isGone(error) ? 'This request has been answered or withdrawn.' : messageOf(error)
          }
        />
      )}
      {picked ? (
        <Callout
          tone="warning"
          title={`Is this ${picked.name}?`}
          message={`${name}, ${formatPhone(request.phone)}, gets ${picked.name}’s bed and tickets. You cannot undo this.`}
        />
      ) : (
        <>
          <TextField
            label="Room"
            hint="A new resident takes a free bed from today."
            value={room}
            onChangeText={setRoom}
          />
          <ListedResidents request={request} onPick={pick} />
        </>
      )}
    </Sheet>
  )
}
