import { readTyped } from './typed'

/** ₹100 crore: far above any rent, and 24 times it is still an exact JavaScript integer. */
export const MAX_PAISE = 100_000_000_000

export const rupees = (amount: number): number => Math.round(amount * 100)

const grouping = new Intl.NumberFormat('en-IN')

/** 1500000 is "₹15,000"; paise show only when there are some. */
export function formatRupees(paise: number): string {
  const size = Math.abs(paise)
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, '0')}` : ''
  return `${paise < 0 ? '−' : ''}₹${grouping.format(Math.floor(size / 100))}${fraction}`
}

// The last group must have three digits, so that "15,00" is refused instead of guessed at.
const TYPED_AMOUNT = /^(?:₹|rs\.?|inr)?(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?(?:\/-)?$/i

/** Reads an amount as people type it ("₹ 1,50,000", "15000.00", "Rs. 900/-") into paise. */
export function parseRupees(typed: string): number | null {
  const [, whole, fraction = ''] = TYPED_AMOUNT.exec(readTyped(typed).replace(/ /g, '')) ?? []
  return whole ? Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0')) : null
}
