export const MAX_QUOTES = 50

/** `replaced` by a later quote of the same person, or `withdrawn` as the job moved on without it. */
export const quoteStatuses = ['pending', 'approved', 'declined', 'replaced', 'withdrawn'] as const
export type QuoteStatus = (typeof quoteStatuses)[number]

export const isWithinLimit = (amount: number, limit: number | null): boolean =>
  limit !== null && amount <= limit

interface Bill {
  partsCost?: number
  labourCost?: number
  approvedAmount?: number | null
}

/** By how much the costs pass what was approved. A job that was never quoted has no such bound. */
export const billAboveQuote = ({ partsCost = 0, labourCost = 0, approvedAmount }: Bill): number =>
  Math.max(0, partsCost + labourCost - (approvedAmount ?? Infinity))
