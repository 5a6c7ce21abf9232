import type { ReactElement } from 'react'

import type { Ticket } from '@/contract/tickets/records'
import { isForSide, type TicketAction } from '@/contract/tickets/rules'

import { AssignSheet } from './AssignSheet'
import { CancelSheet } from './CancelSheet'
import { CostsSheet } from './CostsSheet'
import { EditSheet } from './EditSheet'
import { GroupSheet } from './GroupSheet'
import { WaitingSheet } from './WaitingSheet'
import { NoteSheet } from './NoteSheet'
import { QuoteSheet } from './QuoteSheet'
import { RepairTimeSheet } from './RepairTimeSheet'
import type { Showing } from './types'
import { UrgencySheet } from './UrgencySheet'

/** What each sheet does. Anyone who can read a ticket can write a note. */
const ACTIONS = {
  assign: 'assign',
  edit: 'edit',
  group: 'group',
  note: null,
  repairTime: 'plan',
  waiting: 'plan',
  urgency: 'triage',
  quote: 'quote',
  costs: 'editCosts',
  cancel: 'cancel'
} satisfies Record<string, TicketAction | null>

export type SheetName = keyof typeof ACTIONS

/** For the parts of a ticket's screen that open its sheets. */
export interface TicketPartProps {
  ticket: Ticket
  show: (sheet: SheetName) => void
}

interface Props {
  ticket: Ticket
  shown: SheetName | undefined
  onClose: () => void
}

export function TicketSheets({ ticket, shown, onClose }: Props): ReactElement {
  // A sheet closes when its reader's side changes beneath it.
  const action = shown && ACTIONS[shown]
  const isTheirs = !action || isForSide(action, ticket.side)
  const showing = (name: SheetName): Showing => ({ visible: isTheirs && shown === name, onClose })
  return (
    <>
      <AssignSheet tickets={[ticket]} {...showing('assign')} />
      <GroupSheet tickets={[ticket]} {...showing('group')} />
      <EditSheet ticket={ticket} {...showing('edit')} />
      <NoteSheet ticket={ticket} {...showing('note')} />
      <RepairTimeSheet ticket={ticket} {...showing('repairTime')} />
      <WaitingSheet ticket={ticket} {...showing('waiting')} />
      <UrgencySheet ticket={ticket} {...showing('urgency')} />
      <QuoteSheet ticket={ticket} {...showing('quote')} />
      <CostsSheet ticket={ticket} {...showing('costs')} />
      <CancelSheet ticket={ticket} {...showing('cancel')} />
    </>
  )
}
