import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { OfflineNote } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { describeTrades } from '@/components/staff/trades'
import type { Candidate, TicketSummary } from '@/contract/tickets/records'
import { placeLabel } from '@/contract/tickets/wording'
import { useAction } from '@/hooks/common/useAction'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import {
  useAssignTicketMutation,
  useAssignTicketsMutation,
  useTicketCandidatesQuery
} from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { plural } from '@/utils/text'

import { RECONNECT, type Showing } from './types'

interface Props extends Showing {
  tickets: TicketSummary[]
  onDone?: () => void
}

interface CandidateProps {
  person: Candidate
  isBest: boolean
  hasIt: boolean
  disabled: boolean
  onPick: () => unknown
}

function CandidateRow({ person, isBest, hasIt, disabled, onPick }: CandidateProps): ReactElement {
  const { run } = useAction(onPick)
  const isMe = person.id === useMe().id
  const name = isMe ? 'Take it myself' : person.name
  const mark = hasIt ? 'Has it now' : isBest && 'Best fit'
  const trades = !isMe && (person.isOwner ? 'Owner' : describeTrades(person.trades))
  const load = person.openCount ? `${person.openCount} open` : 'Free'
  return (
    <Touchable
      aria-label={[name, mark, trades, load].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={run}
      className="min-h-16 flex-row items-center gap-3 py-2.5">
      <Avatar name={person.name} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          {!!mark && <Badge label={mark} tone={hasIt ? 'info' : 'success'} />}
        </View>
        {!!trades && <Text variant="detail">{trades}</Text>}
      </View>
      <Text variant="detail">{load}</Text>
    </Touchable>
  )
}

const nameOf = ([first, ...others]: TicketSummary[]): string =>
  others.length > 0 ? plural(others.length + 1, 'ticket') : `#${first?.number}`

function Candidates({ tickets, onClose, onDone }: Props): ReactElement {
  const me = useMe()
  const online = useOnline()
  const [first] = tickets
  const category = tickets.every((each) => each.category === first?.category)
    ? first?.category
    : undefined
  const query = useTicketCandidatesQuery({ category })
  const [assignOne, one] = useAssignTicketMutation()
  const [assignAll, all] = useAssignTicketsMutation()

  async function giveTo({ id: assigneeId, name }: Candidate): Promise<void> {
    await (
      first && tickets.length === 1
        ? assignOne({ id: first.id, assigneeId })
        : assignAll({ ticketIds: tickets.map(({ id }) => id), assigneeId })
    ).unwrap()
    toast.success(`${nameOf(tickets)} assigned to ${assigneeId === me.id ? 'you' : name}`)
    onClose()
    onDone?.()
  }

  function inviteStaff(): void {
    onClose()
    openLink('/staff')
  }

  return (
    <QueryState query={query} skeleton="rows">
      {({ items }) => (
        <Rows>
          {items.map((person, index) => (
            <CandidateRow
              key={person.id}
              person={person}
              isBest={index === 0 && person.fits}
              hasIt={tickets.every(({ assigneeId }) => assigneeId === person.id)}
              disabled={!online || one.isLoading || all.isLoading}
              onPick={() => giveTo(person)}
            />
          ))}
          {me.role === 'owner' && items.length === 1 && (
            <Row
              icon="person-add-outline"
              title="Invite staff"
              detail="Your plumber, electrician or caretaker"
              onPress={inviteStaff}
            />
          )}
        </Rows>
      )}
    </QueryState>
  )
}

/** The second of the two taps: picking a name assigns at once. */
export function AssignSheet(props: Props): ReactElement {
  const { tickets, visible, onClose } = props
  const only = tickets.length === 1 ? tickets[0] : undefined
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={`${only?.assigneeId ? 'Reassign' : 'Assign'} ${nameOf(tickets)}`}
      subtitle={only && placeLabel(only.propertyTitle, only.room)}>
      <OfflineNote reason={RECONNECT} />
      <Candidates {...props} />
    </Sheet>
  )
}
