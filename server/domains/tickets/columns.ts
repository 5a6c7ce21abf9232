import type { TicketRow } from '../../db/schema/tickets'

type ColumnRules = {
  [Column in keyof TicketRow]: {
    /** Whether the ticket that "Not fixed" opens takes this from the one before it. */
    reopening: 'copied' | 'fresh'
    /** When the reporter deletes their account. For what the team wrote, the owner does too. */
    erasure: 'kept' | { becomes: TicketRow[Column] }
  }
}

/** Before its group's title, in the description of a resident's "Me too". */
export const ME_TOO = 'Me too: '

const BLANK = { becomes: null }

/** A new column does not compile until it has a line here. */
const COLUMN_RULES = {
  id: { reopening: 'fresh', erasure: 'kept' },
  ownerId: { reopening: 'copied', erasure: 'kept' },
  number: { reopening: 'fresh', erasure: 'kept' },
  propertyId: { reopening: 'copied', erasure: 'kept' },
  bookingId: { reopening: 'copied', erasure: 'kept' },
  tenantId: { reopening: 'copied', erasure: 'kept' },
  isLogged: { reopening: 'copied', erasure: 'kept' },
  category: { reopening: 'copied', erasure: 'kept' },
  description: {
    reopening: 'copied',
    erasure: { becomes: 'Removed with the account that wrote it' }
  },
  title: { reopening: 'fresh', erasure: BLANK },
  room: { reopening: 'copied', erasure: BLANK },
  urgency: { reopening: 'copied', erasure: 'kept' },
  entryPermission: { reopening: 'copied', erasure: BLANK },
  entryFrom: { reopening: 'copied', erasure: BLANK },
  entryTo: { reopening: 'copied', erasure: BLANK },
  coverPhotoId: { reopening: 'fresh', erasure: BLANK },
  status: { reopening: 'fresh', erasure: 'kept' },
  assigneeId: { reopening: 'fresh', erasure: 'kept' },
  jobState: { reopening: 'fresh', erasure: 'kept' },
  sharesResidentNumber: { reopening: 'fresh', erasure: { becomes: false } },
  waitingOn: { reopening: 'fresh', erasure: 'kept' },
  waitingUntil: { reopening: 'fresh', erasure: 'kept' },
  repairAt: { reopening: 'fresh', erasure: 'kept' },
  isRepairAgreed: { reopening: 'fresh', erasure: 'kept' },
  offeredTimes: { reopening: 'fresh', erasure: BLANK },
  quoteCount: { reopening: 'fresh', erasure: 'kept' },
  waitingQuoteId: { reopening: 'fresh', erasure: 'kept' },
  waitBehindQuote: { reopening: 'fresh', erasure: 'kept' },
  approvedAmount: { reopening: 'fresh', erasure: 'kept' },
  partsCost: { reopening: 'fresh', erasure: 'kept' },
  labourCost: { reopening: 'fresh', erasure: 'kept' },
  paidDirectly: { reopening: 'fresh', erasure: 'kept' },
  earned: { reopening: 'fresh', erasure: 'kept' },
  scheduleId: { reopening: 'fresh', erasure: 'kept' },
  rating: { reopening: 'fresh', erasure: 'kept' },
  parentId: { reopening: 'fresh', erasure: 'kept' },
  reportCount: { reopening: 'fresh', erasure: 'kept' },
  hasLostReports: { reopening: 'fresh', erasure: 'kept' },
  cancelledFromId: { reopening: 'fresh', erasure: 'kept' },
  chosenCategory: { reopening: 'fresh', erasure: 'kept' },
  chosenUrgency: { reopening: 'fresh', erasure: 'kept' },
  chosenDueAt: { reopening: 'fresh', erasure: 'kept' },
  followUpId: { reopening: 'fresh', erasure: 'kept' },
  followUpOfId: { reopening: 'fresh', erasure: 'kept' },
  isRepeat: { reopening: 'fresh', erasure: 'kept' },
  createdAt: { reopening: 'fresh', erasure: 'kept' },
  dueAt: { reopening: 'fresh', erasure: 'kept' },
  assignedAt: { reopening: 'fresh', erasure: 'kept' },
  completedAt: { reopening: 'fresh', erasure: 'kept' },
  closedAt: { reopening: 'fresh', erasure: 'kept' },
  unacknowledgedSince: { reopening: 'fresh', erasure: 'kept' },
  acknowledgedAt: { reopening: 'fresh', erasure: 'kept' },
  acknowledgedById: { reopening: 'fresh', erasure: 'kept' },
  textedAt: { reopening: 'fresh', erasure: 'kept' },
  inboxOrder: { reopening: 'fresh', erasure: 'kept' },
  taskOrder: { reopening: 'fresh', erasure: 'kept' }
} as const satisfies ColumnRules

type Rules = typeof COLUMN_RULES
type Copied = {
  [Column in keyof Rules]: Rules[Column]['reopening'] extends 'copied' ? Column : never
}[keyof Rules]

const columns = Object.keys(COLUMN_RULES) as (keyof Rules)[]

export const copiedOnReopening = (ticket: TicketRow): Pick<TicketRow, Copied> =>
  Object.fromEntries(
    columns
      .filter((column) => COLUMN_RULES[column].reopening === 'copied')
      .map((column) => [column, ticket[column]])
  ) as Pick<TicketRow, Copied>

export const ERASED_COLUMNS: Partial<TicketRow> = Object.fromEntries(
  columns.flatMap((column) => {
    const { erasure } = COLUMN_RULES[column]
    return erasure === 'kept' ? [] : [[column, erasure.becomes]]
  })
)
