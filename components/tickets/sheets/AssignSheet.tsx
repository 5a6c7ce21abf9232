import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Badge, type BadgeProps } from '@/components/common/Badge'
import { OfflineNote } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import { IconLine, Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { describeTrades } from '@/components/staff/trades'
import { AddTradespersonSheet } from '@/components/tradespeople/AddTradespersonSheet'
import type { TicketCategory } from '@/contract/ticket-categories'
import type { Candidate, TicketSummary } from '@/contract/tickets/records'
import { placeLabel } from '@/contract/tickets/wording'
import type { Tradesperson } from '@/contract/tradespeople'
import { useAction } from '@/hooks/common/useAction'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import { nameOfTickets, useAssigning, type Assigning } from '@/hooks/tickets/useAssigning'
import { useTicketCandidatesQuery } from '@/lib/api/tickets'
import { announceFailure } from '@/lib/failures'
import { openLink } from '@/lib/navigation'

import { RECONNECT, type Showing } from './types'

interface Props extends Showing {
  tickets: TicketSummary[]
  onDone?: () => void
}

type Mark = Pick<BadgeProps, 'label' | 'tone'>

const TURNED_DOWN: Mark = { label: 'Turned it down', tone: 'danger' }
const isTurnedDown = ({ jobState }: TicketSummary): boolean => jobState === 'turned_down'

interface CandidateProps {
  person: Candidate
  mark?: Mark
  disabled: boolean
  onPick: () => unknown
}

function CandidateRow({ person, mark, disabled, onPick }: CandidateProps): ReactElement {
  const { run } = useAction(onPick)
  const isMe = person.id === useMe().id
  const name = isMe ? 'Take it myself' : person.name
  const trades = !isMe && (person.isOwner ? 'Owner' : describeTrades(person.trades))
  const detail = person.isTradesperson ? `${trades} · By link` : trades
  const rating = person.rating?.toFixed(1)
  const load = person.openCount ? `${person.openCount} open` : 'Free'
  return (
    <Touchable
      aria-label={[name, mark?.label, detail, rating && `rated ${rating}`, load]
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      onPress={run}
      className="min-h-16 flex-row items-center gap-3 py-2.5">
      <Avatar name={person.name} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          {mark && <Badge {...mark} />}
        </View>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
      <View className="items-end gap-0.5">
        <Text variant="detail">{load}</Text>
        {!!rating && <IconLine icon="star" text={rating} />}
      </View>
    </Touchable>
  )
}

interface CandidatesProps extends Assigning {
  tickets: TicketSummary[]
  category?: TicketCategory
  onAdd: () => void
  onClose: () => void
}

function Candidates({
  tickets,
  category,
  giveTo,
  isBusy,
  onAdd,
  onClose
}: CandidatesProps): ReactElement {
  const me = useMe()
  const online = useOnline()

  function inviteStaff(): void {
    onClose()
    openLink('/staff')
  }

  function markOf({ id }: Candidate, best?: Candidate): Mark | undefined {
    if (tickets.every(({ assigneeId }) => assigneeId === id)) {
      return tickets.every(isTurnedDown) ? TURNED_DOWN : { label: 'Has it now', tone: 'info' }
    }
    return id === best?.id && best.fits ? { label: 'Best fit', tone: 'success' } : undefined
  }
  const hasNotRefused = ({ id }: Candidate): boolean =>
    !tickets.some((each) => each.assigneeId === id && isTurnedDown(each))

  return (
    <QueryState query={useTicketCandidatesQuery({ category })} skeleton="rows">
      {({ items }) => (
        <Rows>
          {items.map((person) => (
            <CandidateRow
              key={person.id}
              person={person}
              mark={markOf(person, items.find(hasNotRefused))}
              disabled={!online || isBusy}
              onPick={() => giveTo(person)}
            />
          ))}
          <Row
            icon="add"
            title="Add a tradesperson"
            detail="They get the job as a link, with no app"
            onPress={onAdd}
          />
          {me.role === 'owner' && items.length === 1 && (
            <Row
              icon="person-add-outline"
              title="Invite staff"
              detail="Your own caretaker or handyman, in the app"
              onPress={inviteStaff}
            />
          )}
        </Rows>
      )}
    </QueryState>
  )
}

/** The second of the two taps: picking a name assigns at once. */
export function AssignSheet({ tickets, visible, onClose, onDone }: Props): ReactElement {
  const adding = useDisclosure()
  const [first] = tickets
  const only = tickets.length === 1 ? first : undefined
  const category = tickets.every((each) => each.category === first?.category)
    ? first?.category
    : undefined
  const assigning = useAssigning(tickets, () => {
    onClose()
    onDone?.()
  })

  // They are saved by now, so a refused assignment goes back to the list that has them.
  const assignNew = (person: Tradesperson): Promise<void> =>
    assigning
      .giveTo({ ...person, isTradesperson: true })
      .catch((error) => announceFailure(error, () => void assignNew(person)))
      .then(adding.onClose)

  return (
    <>
      <Sheet
        visible={visible && !adding.visible}
        onClose={onClose}
        title={`${only?.assigneeId ? 'Reassign' : 'Assign'} ${nameOfTickets(tickets)}`}
        subtitle={only && placeLabel(only.propertyTitle, only.room)}>
        <OfflineNote reason={RECONNECT} />
        <Candidates {...{ ...assigning, tickets, category, onClose }} onAdd={adding.open} />
      </Sheet>
      <AddTradespersonSheet
        visible={visible && adding.visible}
        onClose={adding.onClose}
        trade={category}
        saveLabel="Save and assign"
        onSaved={assignNew}
      />
    </>
  )
}
