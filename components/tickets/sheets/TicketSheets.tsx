import type { ReactElement } from 'react'

import type { Ticket } from '@/contract/tickets/records'

import { AssignSheet } from './AssignSheet'
import { CancelSheet } from './CancelSheet'
import { CostsSheet } from './CostsSheet'
import { EditSheet } from './EditSheet'
import { GroupSheet } from './GroupSheet'
import { HoldUpSheet } from './HoldUpSheet'
import { NoteSheet } from './NoteSheet'
import { RepairTimeSheet } from './RepairTimeSheet'
import type { Showing } from './types'
import { UrgencySheet } from './UrgencySheet'

export type SheetName =
  'assign' | 'edit' | 'group' | 'note' | 'repairTime' | 'holdUp' | 'urgency' | 'costs' | 'cancel'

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
  const showing = (name: SheetName): Showing => ({ visible: shown === name, onClose })
  return (
    <>
      <AssignSheet tickets={[ticket]} {...showing('assign')} />
      <GroupSheet tickets={[ticket]} {...showing('group')} />
      <EditSheet ticket={ticket} {...showing('edit')} />
      <NoteSheet ticket={ticket} {...showing('note')} />
      <RepairTimeSheet ticket={ticket} {...showing('repairTime')} />
      <HoldUpSheet ticket={ticket} {...showing('holdUp')} />
      <UrgencySheet ticket={ticket} {...showing('urgency')} />
      <CostsSheet ticket={ticket} {...showing('costs')} />
      <CancelSheet ticket={ticket} {...showing('cancel')} />
    </>
  )
}
