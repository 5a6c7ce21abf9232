export const openStatuses = ['submitted', 'assigned', 'in_progress'] as const
export const ticketStatuses = [...openStatuses, 'completed', 'cancelled'] as const
export type TicketStatus = (typeof ticketStatuses)[number]

/** From most to least urgent. */
export const urgencies = ['emergency', 'normal', 'low'] as const
export type Urgency = (typeof urgencies)[number]

export const entryPermissions = ['call_first', 'when_home', 'if_away'] as const
export type EntryPermission = (typeof entryPermissions)[number]

/** What the reader is to a ticket. Its team is the owner and the managers of its property. */
export const ticketSides = ['team', 'assignee', 'tenant'] as const
export type TicketSide = (typeof ticketSides)[number]

export const waitingReasons = ['part', 'tenant', 'owner'] as const
export type WaitingOn = (typeof waitingReasons)[number]

/** How far an outside tradesperson has got with answering a job. */
export const jobStates = ['assigned', 'opened', 'accepted', 'turned_down'] as const
export type JobState = (typeof jobStates)[number]

/** Always private. A quote's id is its entry's. */
export const quoteEventKinds = ['quoted', 'quote_approved', 'quote_declined'] as const

/** Which of a job's costs the owner paid, so that they are owed to no one. */
export const directPayments = ['nothing', 'parts', 'all'] as const
export type PaidDirectly = (typeof directPayments)[number]

/** Only `status` moves a ticket. Every other event has its status as both `from` and `to`. */
export const eventKinds = [
  'status',
  'reassigned',
  'note',
  'triaged',
  'waiting',
  'repair_time',
  'costs',
  'grouped',
  'ungrouped',
  'rated',
  'not_fixed',
  'edited',
  'acknowledged',
  'opened',
  'accepted',
  'turned_down',
  'on_my_way',
  'number_shared',
  'link_withdrawn',
  ...quoteEventKinds,
  'time_accepted',
  'times_offered'
] as const
export type EventKind = (typeof eventKinds)[number]

export const STATUS_LABELS: Record<TicketStatus, string> = {
  submitted: 'Submitted',
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled'
}

export const URGENCY_LABELS: Record<Urgency, string> = {
  emergency: 'Emergency',
  normal: 'Normal',
  low: 'Low'
}

export const ENTRY_LABELS: Record<EntryPermission, string> = {
  call_first: 'Call before coming',
  when_home: 'Only when someone is home',
  if_away: 'May enter if nobody is home'
}

export const WAITING_LABELS: Record<WaitingOn, string> = {
  part: 'Waiting for a part',
  tenant: 'Waiting for the tenant',
  owner: 'Waiting for the owner'
}
